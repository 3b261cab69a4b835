import { Duration } from 'luxon';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePinStatus } from '@/hooks/pin/usePinStatus';
import { useSession } from '@/hooks/session/useSession';
import { useNow } from '@/hooks/useClock';
import { MAX_PIN_ATTEMPTS, PIN_LOCKOUT_MS, verifyPin } from '@/services/pin/pinStorage';
import { formatCount } from '@/utils/textFormat';
import { PinKeypad } from './PinKeypad';

const COUNTDOWN_RESOLUTION_MS = 1000;

const KEYPAD_LABELS = {
  unlock: { title: 'Enter your PIN', hint: 'Your documents are locked', submitLabel: 'Unlock' },
  change: { title: 'Enter your current PIN', hint: 'Then choose a new one', submitLabel: 'Next' },
};

export type PinPurpose = keyof typeof KEYPAD_LABELS;

interface CurrentPinStepProps {
  purpose: PinPurpose;
  onAccepted: () => void;
}

export function CurrentPinStep({ purpose, onAccepted }: CurrentPinStepProps): ReactNode {
  const session = useSession();
  const { data: status, refetch: reloadStatus } = usePinStatus();
  const now = useNow(COUNTDOWN_RESOLUTION_MS);
  const remainingMs = Date.parse(status?.lockedUntil ?? now) - Date.parse(now);

  async function submitPin(pin: string): Promise<string | undefined> {
    const { isAccepted, remainingAttemptCount } = await verifyPin(session, pin);
    await reloadStatus();
    if (isAccepted) onAccepted();
    if (isAccepted || remainingAttemptCount === 0) return undefined;
    return `Wrong PIN. ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;
  }

  if (remainingMs <= 0) return <PinKeypad {...KEYPAD_LABELS[purpose]} onSubmit={submitPin} />;
  const lockoutMinutes = Duration.fromMillis(PIN_LOCKOUT_MS).as('minutes');
  return (
    <EmptyState
      tone="danger"
      icon="lock-closed"
      title={`Try again in ${Duration.fromMillis(remainingMs).toFormat('m:ss')}`}
      message={`My documents is locked for ${lockoutMinutes} minutes after ${MAX_PIN_ATTEMPTS} wrong PINs.`}
    />
  );
}
