import type { ReactNode } from 'react';
import { GeofenceIllustration } from '@/components/tracking/GeofenceIllustration';
import { LocationMainAction, LocationSecondaryAction } from '@/components/tracking/LocationActions';
import { LocationDisclosure } from '@/components/tracking/LocationDisclosure';
import { TrackingStatusPanel } from '@/components/tracking/TrackingStatusPanel';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useTrackingStatus } from '@/hooks/tracking/useTrackingStatus';

export default function LocationRoute(): ReactNode {
  const status = useTrackingStatus();
  return (
    <Screen
      header={<StackHeader title="Location sharing" />}
      footer={status && <LocationMainAction status={status} />}
    >
      <GeofenceIllustration />
      {status && <TrackingStatusPanel status={status} />}
      <LocationDisclosure />
      {status && <LocationSecondaryAction status={status} />}
    </Screen>
  );
}
