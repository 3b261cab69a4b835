import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { PinSettingsCard } from '@/components/pin/PinSettingsCard';
import { LinkCard } from '@/components/ui/LinkCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ProfileCard } from '@/components/users/ProfileCard';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useServices } from '@/hooks/useRuntime';
import { PreferencesCard } from './PreferencesCard';
import { SyncStatusCard } from './SyncStatusCard';
import { VersionText } from './VersionText';

function DriverWorkLinks(): ReactNode {
  return (
    <>
      <LinkCard
        icon="calendar-outline"
        title="My history"
        detail="Past shifts, loads and dockets"
        onPress={() => router.push('/driver/history')}
      />
      <LinkCard
        icon="warning-outline"
        tone="warning"
        title="Report a problem"
        detail="Tell the office, with a photo"
        onPress={() => router.push('/driver/problem')}
      />
    </>
  );
}

function DriverPrivacyCards(): ReactNode {
  return (
    <>
      <LinkCard
        icon="location-outline"
        title="Location sharing"
        detail="What is shared, and when"
        onPress={() => router.push('/driver/location')}
      />
      <PinSettingsCard />
    </>
  );
}

export function SettingsContent(): ReactNode {
  const { SettingsExtension } = useServices();
  const user = useCurrentUser();
  const isDriver = user.role === 'driver';
  return (
    <>
      <ProfileCard user={user} />
      <SyncStatusCard />
      {isDriver && <DriverWorkLinks />}
      <SectionHeading>Preferences</SectionHeading>
      <PreferencesCard />
      <SectionHeading>Privacy and security</SectionHeading>
      {isDriver && <DriverPrivacyCards />}
      <LinkCard
        icon="key-outline"
        title="Change password"
        onPress={() => router.push('/password')}
      />
      {SettingsExtension && <SettingsExtension />}
      <SignOutButton />
      <VersionText />
    </>
  );
}
