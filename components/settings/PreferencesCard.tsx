import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Divider } from '@/components/ui/Divider';
import { ItemRow } from '@/components/ui/ItemRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useUpdateSettings } from '@/hooks/session/useUpdateSettings';
import { useRuntime } from '@/hooks/useRuntime';

const NAVIGATION_OPTIONS = [
  { value: 'google', label: 'Google Maps' },
  { value: 'waze', label: 'Waze' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesCard(): ReactNode {
  const { preferencesStore } = useRuntime();
  const appearance = useStore(preferencesStore, (preferences) => preferences.appearance);
  const user = useCurrentUser();
  const updateSettings = useUpdateSettings();

  return (
    <Card padding="md">
      {user.role === 'driver' && (
        <>
          <ItemRow
            icon="navigate-outline"
            title="Navigation app"
            detail="Opens when you tap Navigate"
          />
          <ChipGroup
            label="Navigation app"
            options={NAVIGATION_OPTIONS}
            value={user.navPref}
            onChange={(navPref) => updateSettings({ navPref })}
          />
          <Divider />
        </>
      )}
      <SwitchRow
        icon={user.voiceOn ? 'volume-high-outline' : 'volume-mute-outline'}
        title="Voice"
        detail="Speaks messages and alerts"
        value={user.voiceOn}
        onChange={(voiceOn) => updateSettings({ voiceOn })}
      />
      <Divider />
      <ItemRow icon="contrast-outline" title="Appearance" detail="Automatic follows the phone" />
      <ChipGroup
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => preferencesStore.setState({ appearance: value })}
      />
    </Card>
  );
}
