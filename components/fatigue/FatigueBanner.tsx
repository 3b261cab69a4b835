import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useFatigue } from '@/hooks/fatigue/useFatigue';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import {
  describeBlock,
  describeRestProgress,
  describeRestWarning,
  formatTimeAndDay,
  getDeadlineTone,
} from '@/utils/fatigueFormat';
import { FatigueChecklistBanner } from './FatigueChecklistBanner';

function openRestNotice(): void {
  router.push('/driver/fatigue/notice');
}

function RestBanner(): ReactNode {
  const fatigue = useFatigue(useSession().userId);
  const timeZone = useTimeZone();
  const { status, currentRest, blockedUntil, restDueAt, restMinutes, now } = fatigue;

  if (status === 'resting' && currentRest) {
    return (
      <Banner
        tone="info"
        icon="cafe-outline"
        title={`Resting since ${formatTimeAndDay(currentRest.startAt, timeZone, now)}`}
        message={describeRestProgress(currentRest.completeAt, now, timeZone)}
        onPress={openRestNotice}
      />
    );
  }
  if (blockedUntil) {
    return (
      <Banner
        tone="danger"
        icon="hand-left-outline"
        title="Work limit reached"
        message={describeBlock({ status, blockedUntil }, now, timeZone)}
        onPress={openRestNotice}
      />
    );
  }
  if (!restDueAt || getDeadlineTone(restDueAt, now) === 'success') return null;
  return (
    <Banner
      {...describeRestWarning({ restDueAt, restMinutes }, now, timeZone)}
      tone={getDeadlineTone(restDueAt, now)}
      icon="alarm-outline"
      onPress={openRestNotice}
    />
  );
}

/** Whatever about fatigue needs the driver's attention. Usually renders nothing. */
export function FatigueBanner(): ReactNode {
  return (
    <>
      <RestBanner />
      <FatigueChecklistBanner />
    </>
  );
}
