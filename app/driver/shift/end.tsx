import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureTile } from '@/components/ui/FigureTile';
import { StackHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useDriverRun } from '@/hooks/jobs/useDriverRun';
import { useSession } from '@/hooks/session/useSession';
import { useActiveShift } from '@/hooks/shifts/useActiveShift';
import { useSaveAction } from '@/hooks/useSaveAction';
import { sumDeliveredTonnes } from '@/server/src/domain/captures';
import { generateId } from '@/utils/ids';
import { returnToRun } from '@/utils/navigation';
import { formatCount, formatNumber } from '@/utils/textFormat';

export default function EndShiftRoute(): ReactNode {
  const { userId, outbox, services } = useSession();
  const shift = useActiveShift();
  const { completedJobs, unfinishedJobs } = useDriverRun(userId);

  const endShift = useSaveAction(async (shiftId: string) => {
    await outbox.enqueue('shiftEnd', {
      id: generateId(),
      shiftId,
      endAt: services.clock.now().toISOString(),
    });
    services.haptics.signalSuccess();
  });

  if (!shift) {
    return (
      <Screen footer={<Button label="Done" onPress={returnToRun} />}>
        <EmptyState animated icon="moon-outline" title="Shift ended" message="Rest well." />
      </Screen>
    );
  }
  return (
    <Screen
      header={<StackHeader title="End shift" />}
      footer={<Button label="End shift now" onPress={() => endShift(shift.id)} />}
    >
      {unfinishedJobs.length > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={`${formatCount(unfinishedJobs.length, 'job')} not finished`}
          message="They stay on your run."
        />
      )}
      <Row>
        <FigureTile icon="cube" label="Loads" value={String(completedJobs.length)} />
        <FigureTile
          icon="scale"
          tone="success"
          label="Delivered"
          value={`${formatNumber(sumDeliveredTonnes(completedJobs))} t`}
        />
      </Row>
    </Screen>
  );
}
