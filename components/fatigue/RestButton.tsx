import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useSaveAction } from '@/hooks/useSaveAction';
import { MIN_REST_MINUTES } from '@/server/src/domain/fatigueIntervals';
import type { RestEvent, Shift } from '@/services/api/generated/api.schemas';
import { evaluateOwnFatigue } from '@/services/fatigue/fatigueRecords';
import { formatRestEnd, getMinutesBetween } from '@/utils/fatigueFormat';
import { generateId } from '@/utils/ids';

interface RestButtonProps extends Pick<ButtonProps, 'flex'> {
  shift: Shift;
  isResting: boolean;
  onRestEnded?: () => void;
}

/** Starts or ends a rest. Ending one before it is long enough asks for confirmation. */
export function RestButton({ shift, isResting, onRestEnded, flex }: RestButtonProps): ReactNode {
  const session = useSession();
  const { clock, haptics } = session.services;
  const timeZone = useTimeZone();
  const [earlyEndMessage, setEarlyEndMessage] = useState('');

  const logEvent = useSaveAction(async (kind: RestEvent['kind']) => {
    const at = clock.now().toISOString();
    await session.outbox.enqueue('restEvent', { id: generateId(), shiftId: shift.id, kind, at });
    haptics.signalSuccess();
    if (kind === 'rest_end') onRestEnded?.();
  });

  function requestRestEnd(): void {
    const { currentRest } = evaluateOwnFatigue(session);
    const now = clock.now().toISOString();
    if (!currentRest || currentRest.completeAt <= now) {
      logEvent('rest_end');
      return;
    }
    const consequence =
      getMinutesBetween(currentRest.startAt, now) < MIN_REST_MINUTES
        ? `A rest under ${MIN_REST_MINUTES} min counts as work.`
        : 'If you end it now, you will need another.';
    const completeTime = formatRestEnd(currentRest.completeAt, timeZone, now);
    setEarlyEndMessage(`This rest needs to last until ${completeTime}. ${consequence}`);
  }

  if (!isResting) {
    return (
      <Button
        flex={flex}
        icon="cafe-outline"
        label="Start rest"
        onPress={() => logEvent('rest_start')}
      />
    );
  }
  return (
    <>
      <Button flex={flex} icon="play" label="End rest" onPress={requestRestEnd} />
      {earlyEndMessage !== '' && (
        <ConfirmDialog
          title="End your rest early?"
          message={earlyEndMessage}
          confirmLabel="End it anyway"
          cancelLabel="Keep resting"
          onConfirm={() => logEvent('rest_end')}
          onClose={() => setEarlyEndMessage('')}
        />
      )}
    </>
  );
}
