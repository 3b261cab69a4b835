import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { formatDay, formatDuration } from '@/utils/dateFormat';
import type { WorkDay } from '@/utils/workDays';
import { WorkGraph } from './WorkGraph';

export function WorkDayCard({ day, onPress }: { day: WorkDay; onPress?: () => void }): ReactNode {
  const today = useToday();
  return (
    <Card gap="sm" onPress={onPress}>
      <Row gap="xs">
        <Text grow variant="item">
          {formatDay(day.id, today)}
        </Text>
        <Text color="muted">
          {day.workIntervals.length > 0 ? `${formatDuration(day.workMinutes)} of work` : 'No work'}
        </Text>
        {onPress && <Icon name="chevron-forward" color="muted" />}
      </Row>
      {(day.id === today || day.workIntervals.length > 0) && <WorkGraph day={day} />}
    </Card>
  );
}
