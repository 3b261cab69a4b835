import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { usePinStatus } from '@/hooks/pin/usePinStatus';
import { CurrentPinStep, type PinPurpose } from './CurrentPinStep';
import { NewPinStep } from './NewPinStep';
import { PasswordStep } from './PasswordStep';

interface PinFlowProps {
  purpose: PinPurpose;
  onComplete: () => void;
}

/** Checks the PIN, or has one chosen: when none is set, to change it, or after the password. */
export function PinFlow({ purpose, onComplete }: PinFlowProps): ReactNode {
  const { data: status, error, refetch } = usePinStatus();
  const [step, setStep] = useState<'currentPin' | 'password' | 'newPin'>('currentPin');
  const showNewPinStep = (): void => setStep('newPin');

  if (!status) return <LoadingState error={error} onRetry={refetch} />;
  if (!status.isSet || step === 'newPin') return <NewPinStep onSaved={onComplete} />;
  if (step === 'password')
    return <PasswordStep onAccepted={showNewPinStep} onCancel={() => setStep('currentPin')} />;
  return (
    <>
      <CurrentPinStep
        purpose={purpose}
        onAccepted={purpose === 'unlock' ? onComplete : showNewPinStep}
      />
      <Button
        size="compact"
        variant="text"
        label="Forgot your PIN?"
        onPress={() => setStep('password')}
      />
    </>
  );
}
