import { Card } from '@/components/ui/Card';
import { LinkCard } from '@/components/ui/LinkCard';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DevStore } from '../controls/devState';
import { ClockControls } from './ClockControls';

export function DevPanel({ store }: { store: DevStore }): ReactNode {
  const { isOffline, isCameraDenied } = useStore(store);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkCard
        icon="flask-outline"
        tone="info"
        title="Dev panel"
        detail="Simulate the road"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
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
          <ClockControls store={store} />
        </Sheet>
      )}
    </>
  );
}
