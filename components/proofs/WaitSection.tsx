import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { DetailRow } from '@/components/ui/DetailRow';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { JOB_STOP_LABELS } from '@/constants/jobLabels';
import { WAIT_SOURCE_LABELS } from '@/constants/reportLabels';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useNow } from '@/hooks/useClock';
import { calculateWaitMinutes } from '@/server/src/domain/waits';
import type { WaitEvent } from '@/services/api/generated/api.schemas';
import { formatWaitTimes } from '@/services/reports/receipt';
import { formatDuration } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/textFormat';
import { ReceiptSection } from './ReceiptSection';

function OpenWaitRow({ label, enteredAt }: { label: string; enteredAt: string }): ReactNode {
  const minutes = calculateWaitMinutes(enteredAt, useNow());
  return (
    <Row gap="sm">
      <Text grow color="muted">
        {label}
      </Text>
      <Badge tone="warning" label={`${formatDuration(minutes)} so far`} />
    </Row>
  );
}

export function WaitSection({ waits }: { waits: WaitEvent[] }): ReactNode {
  const timeZone = useTimeZone();
  if (waits.length === 0) return null;
  return (
    <ReceiptSection title="Waiting time">
      {waits.map((wait) => {
        const label = joinDetails(
          JOB_STOP_LABELS[wait.stop],
          formatWaitTimes(wait, timeZone),
          WAIT_SOURCE_LABELS[wait.source],
        );
        return wait.minutes === null ? (
          <OpenWaitRow key={wait.id} label={label} enteredAt={wait.enteredAt} />
        ) : (
          <DetailRow key={wait.id} label={label} value={formatDuration(wait.minutes)} />
        );
      })}
    </ReceiptSection>
  );
}
