import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import { useTrackingStatus } from '@/hooks/tracking/useTrackingStatus';
import { TRACKING_NOTICES } from './trackingNotices';

/** Tells a driver on shift why arrivals are not detected. */
export function LocationNotice(): ReactNode {
  const shift = useActiveShift();
  const status = useTrackingStatus();
  if (!shift || status === null || status === 'granted') return null;
  return (
    <Banner
      tone="info"
      icon="location-outline"
      title={TRACKING_NOTICES[status].title}
      message="Arrivals aren't detected, so waiting time starts only when you tap Arrive."
      onPress={() => router.push('/driver/location')}
    />
  );
}
