import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkCard } from '@/components/ui/LinkCard';
import { usePinStatus } from '@/hooks/pin/usePinStatus';

/** For a driver's settings; allocators have no personal documents. */
export function PinSettingsCard(): ReactNode {
  const isSet = usePinStatus().data?.isSet;
  return (
    <LinkCard
      icon="keypad-outline"
      title={isSet ? 'Change PIN' : 'Set a PIN'}
      detail="Locks My documents on this phone"
      onPress={() => router.push('/driver/pin')}
    />
  );
}
