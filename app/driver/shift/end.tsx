import type { ReactNode } from 'react';
import { ShiftSummary } from '@/components/shifts/ShiftSummary';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useFatigue } from '@/hooks/fatigue/useFatigue';
import { useDriverRun } from '@/hooks/jobs/useDriverRun';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import { useRecord } from '@/hooks/sync/useRecords';
import { useSaveAction } from '@/hooks/useSaveAction';
import { describeBlock, formatTimeAndDay } from '@/utils/fatigueFormat';
import { generateId } from '@/utils/ids';
import { returnToRun } from '@/utils/navigation';
import { formatCount, joinDetails } from '@/utils/textFormat';

export default function EndShiftRoute(): ReactNode {
  const { userId, outbox, services } = useSession();
  const timeZone = useTimeZone();
  const shift = useActiveShift();
  const vehicle = useRecord('vehicles', shift?.vehicleId);
  const { status, blockedUntil, events, now } = useFatigue(userId);
  const latestShift = useRecord('shifts', events.at(-1)?.shiftId);
  const { unfinishedJobs } = useDriverRun(userId);

  const endShift = useSaveAction(async (shiftId: string) => {
    await outbox.enqueue('shiftEnd', {
      id: generateId(),
      shiftId,
      endAt: services.clock.now().toISOString(),
    });
    services.haptics.signalSuccess();
  });

  if (!shift) {
    const advice = blockedUntil
      ? describeBlock({ status, blockedUntil }, now, timeZone)
      : 'Rest well';
    return (
      <Screen footer={<Button label="Done" onPress={returnToRun} />}>
        <EmptyState animated icon="moon-outline" title="Shift ended" message={`${advice}.`} />
        <SyncBanner />
        {latestShift && <ShiftSummary shift={latestShift} />}
      </Screen>
    );
  }
  const startTime = formatTimeAndDay(shift.startAt, timeZone, now);
  return (
    <Screen
      header={
        <StackHeader
          title="End shift"
          subtitle={joinDetails(vehicle?.rego, `since ${startTime}`)}
        />
      }
      footer={<Button label="End shift now" onPress={() => endShift(shift.id)} />}
    >
      {unfinishedJobs.length > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={`${formatCount(unfinishedJobs.length, 'job')} not finished`}
          message="Unfinished jobs stay on your run."
        />
      )}
      <ShiftSummary shift={shift} />
    </Screen>
  );
}
