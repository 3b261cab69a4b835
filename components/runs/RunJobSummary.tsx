import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useJobRoute } from '@/hooks/jobs/useJobRoute';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useToday } from '@/hooks/useClock';
import { getDocketNo } from '@/server/src/domain/captures';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatDay, formatTime } from '@/utils/dateFormat';
import { formatJobNumber, formatLoad, formatRoute, formatWindow } from '@/utils/jobFormat';
import { joinDetails } from '@/utils/textFormat';
import { RunJobBadges } from './RunJobBadges';

/** The text of a job's row on an allocator's run. It fills the rest of a Row. */
export const RunJobSummary = memo(function RunJobSummary({ job }: { job: Job }): ReactNode {
  const route = useJobRoute(job);
  const timeZone = useTimeZone();
  const today = useToday();
  const { completedAt } = job;
  const schedule = joinDetails(
    job.serviceDate < today && formatDay(job.serviceDate, today),
    formatWindow(job, timeZone),
  );

  return (
    <Column grow gap="xs">
      <Text variant="label" numberOfLines={3}>
        {formatRoute(route)}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {completedAt
          ? joinDetails(formatTime(completedAt, timeZone), formatLoad(job), getDocketNo(job))
          : joinDetails(formatJobNumber(job), formatLoad(job))}
      </Text>
      {!completedAt && (
        <Row wrap gap="sm" style={styles.badges}>
          {schedule !== '' && <Text variant="caption">{schedule}</Text>}
          <RunJobBadges job={job} />
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({ badges: { rowGap: spacing.xs } });
