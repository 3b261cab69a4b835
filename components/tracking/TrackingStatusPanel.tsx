import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import type { TrackingStatus } from '@/services/tracking/taskRegistration';
import { TRACKING_NOTICES } from './trackingNotices';

export function TrackingStatusPanel({ status }: { status: TrackingStatus }): ReactNode {
  const shift = useActiveShift();
  if (status === 'granted') {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        title={shift ? 'Sharing your location' : 'Ready for your next shift'}
        message={
          shift
            ? 'Waiting time starts by itself a minute after you reach a site.'
            : "Nothing is shared while you're off shift."
        }
      />
    );
  }
  if (status !== 'undetermined') {
    const { title, instruction } = TRACKING_NOTICES[status];
    return (
      <Banner tone="warning" icon="alert-circle-outline" title={title} message={instruction} />
    );
  }
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        Record waiting time hands-free
      </Text>
      <Text variant="bodyLarge" color="muted">
        During your shift, Tareline shares your location with your allocators, even when the app is
        closed.
      </Text>
    </Column>
  );
}
