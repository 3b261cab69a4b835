import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useRecord, useRecords } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import { useSaveAction } from '@/hooks/useSaveAction';
import { MS_PER_HOUR } from '@/server/src/domain/time';
import type { Shift } from '@/services/api/generated/api.schemas';
import { selectFatigueEvents } from '@/services/fatigue/fatigueRecords';
import type { Records } from '@/services/sync/records';
import { formatTimeAndDay } from '@/utils/fatigueFormat';
import { generateId } from '@/utils/ids';
import { showToast } from '@/utils/toast';

function findLastActivityAt(records: Records, shift: Shift): string {
  const steps = Object.values(records.jobs).flatMap((job) => job.steps);
  return [
    ...steps.map(({ shiftId, occurredAt }) => ({ shiftId, at: occurredAt })),
    ...selectFatigueEvents(records, shift.driverId),
  ]
    .filter(({ shiftId }) => shiftId === shift.id)
    .reduce((latestAt, { at }) => (at > latestAt ? at : latestAt), shift.startAt);
}

function CloseShiftSheet({ shift, onClose }: { shift: Shift; onClose: () => void }): ReactNode {
  const { outbox, services } = useSession();
  const driver = useRecord('users', shift.driverId);
  const lastActivityAt = useRecords((records) => findLastActivityAt(records, shift));
  const lastActivityTime = formatTimeAndDay(lastActivityAt, useTimeZone(), useToday());
  // After an hour without activity the shift was probably forgotten, so the gap is not work.
  const [isBackdated, setIsBackdated] = useState(
    () => services.clock.now().getTime() - Date.parse(lastActivityAt) > MS_PER_HOUR,
  );

  const closeShift = useSaveAction(async () => {
    const endAt = isBackdated ? lastActivityAt : services.clock.now().toISOString();
    await outbox.enqueue('shiftEnd', { id: generateId(), shiftId: shift.id, endAt });
    onClose();
    showToast('success', 'Shift closed');
  });

  return (
    <Sheet title="Close this shift?" onClose={onClose}>
      <Text variant="bodyLarge" color="muted">
        {driver?.name ?? 'The driver'} will need a new pre-start to work on jobs. Time after the end
        of the shift counts as rest.
      </Text>
      <Text variant="label">When did it end?</Text>
      <ChipGroup
        label="When did it end?"
        options={[
          { value: false, label: 'Now' },
          { value: true, label: `Last activity, ${lastActivityTime}` },
        ]}
        value={isBackdated}
        onChange={setIsBackdated}
      />
      <Button variant="danger" label="Close the shift" onPress={closeShift} />
    </Sheet>
  );
}

/** Lets an allocator close a shift that the driver forgot to end. */
export function CloseShiftButton({ shift }: { shift: Shift }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        size="compact"
        variant="outline"
        icon="log-out-outline"
        label="Close shift"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CloseShiftSheet shift={shift} onClose={() => setIsOpen(false)} />}
    </>
  );
}
