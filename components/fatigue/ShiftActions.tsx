import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StartShiftButton } from '@/components/shifts/StartShiftButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import type { WorkStatus } from '@/server/src/domain/fatigueEvents';
import { RestButton } from './RestButton';

interface ShiftActionsProps {
  status: WorkStatus;
  onRestEnded?: () => void;
}

/** The footer that starts and ends work and rest. */
export function ShiftActions({ status, onRestEnded }: ShiftActionsProps): ReactNode {
  const shift = useActiveShift();
  if (!shift) return <StartShiftButton />;
  return (
    <Row align="stretch">
      <Button
        variant="outline"
        label="End shift"
        onPress={() => router.push('/driver/shift/end')}
      />
      <RestButton
        flex={1}
        shift={shift}
        isResting={status === 'resting'}
        onRestEnded={onRestEnded}
      />
    </Row>
  );
}
