import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/session/useSession';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';

/** After a new sign-in, a driver without a shift is asked for a vehicle. */
export default function DriverHomeRoute(): ReactNode {
  const { isRestored } = useSession();
  const shift = useActiveShift();
  if (isRestored || shift) return <Redirect href="/driver/run" />;
  return (
    <Screen header={<TabHeader title="Your run" />}>
      <FirstSyncState>
        <Redirect href="/driver/shift/vehicle" />
      </FirstSyncState>
    </Screen>
  );
}
