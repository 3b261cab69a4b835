import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ImportRow } from '@/services/api/generated/api.schemas';
import { describeImportedValues, listRowProblems } from '@/utils/importFormat';
import { joinDetails } from '@/utils/textFormat';

const STATUS_BADGES: Record<ImportRow['status'], BadgeProps> = {
  new: { tone: 'success', label: 'New' },
  existing: { tone: 'neutral', label: 'Already added' },
  archived: { tone: 'neutral', label: 'Stays archived' },
  repeated: { tone: 'danger', label: 'Repeated' },
  misaligned: { tone: 'danger', label: 'Needs fixing' },
  invalid: { tone: 'danger', label: 'Needs fixing' },
};

export function ImportRowCard({ row }: { row: ImportRow }): ReactNode {
  return (
    <Card padding="md" gap="xs">
      <Row>
        <Text grow variant="item" numberOfLines={2}>
          {joinDetails(`Row ${row.rowNumber}`, row.name)}
        </Text>
        <Badge {...STATUS_BADGES[row.status]} />
      </Row>
      {row.status === 'new' && row.details && (
        <Text color="muted">{describeImportedValues(row.details)}</Text>
      )}
      {listRowProblems(row).map((message) => (
        <Text key={message} color="dangerText">
          {message}
        </Text>
      ))}
    </Card>
  );
}
