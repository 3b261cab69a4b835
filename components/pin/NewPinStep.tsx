import { useState, type ReactNode } from 'react';
import { usePinStatus } from '@/hooks/pin/usePinStatus';
import { useSession } from '@/hooks/session/useSession';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, savePin } from '@/services/pin/pinStorage';
import { PinKeypad } from './PinKeypad';

const FIRST_ENTRY_LABELS = {
  title: 'Choose a PIN',
  hint: `${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits, to lock your documents on this phone`,
  submitLabel: 'Next',
};
const SECOND_ENTRY_LABELS = {
  title: 'Enter it again',
  hint: 'To make sure that it has no typo',
  submitLabel: 'Save',
};

export function NewPinStep({ onSaved }: { onSaved: () => void }): ReactNode {
  const session = useSession();
  const { refetch: reloadStatus } = usePinStatus();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  async function submitPin(pin: string): Promise<string | undefined> {
    if (firstEntry === null) {
      setFirstEntry(pin);
      return undefined;
    }
    if (pin !== firstEntry) {
      setFirstEntry(null);
      return "Those didn't match. Start again.";
    }
    await savePin(session, pin);
    session.services.haptics.signalSuccess();
    onSaved();
    await reloadStatus();
    return undefined;
  }

  return (
    <PinKeypad
      {...(firstEntry === null ? FIRST_ENTRY_LABELS : SECOND_ENTRY_LABELS)}
      onSubmit={submitPin}
    />
  );
}
