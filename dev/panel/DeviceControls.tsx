import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DevStore } from '../controls/devState';

export function DeviceControls({ store }: { store: DevStore }): ReactNode {
  const { isOffline, isCameraDenied } = useStore(store);
  return (
    <Card>
      <SwitchRow
        icon="airplane-outline"
        title="Airplane mode"
        value={isOffline}
        onChange={(value) => store.setState({ isOffline: value })}
      />
      <SwitchRow
        icon="camera-outline"
        title="Deny the camera"
        value={isCameraDenied}
        onChange={(value) => store.setState({ isCameraDenied: value })}
      />
    </Card>
  );
}
