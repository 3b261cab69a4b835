import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CloseShiftButton } from '@/components/shifts/CloseShiftButton';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ItemRow } from '@/components/ui/ItemRow';
import { Column, Row } from '@/components/ui/Layout';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/theme';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useRecord } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import type { Job, Shift } from '@/services/api/generated/api.schemas';
import { formatDayAndTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/textFormat';
import { RunJobSummary } from './RunJobSummary';

function ShiftSection({ shift }: { shift: Shift }): ReactNode {
  const vehicle = useRecord('vehicles', shift.vehicleId);
  const startText = formatDayAndTime(shift.startAt, useTimeZone(), useToday());
  return (
    <>
      <SectionHeading style={styles.heading}>Shift</SectionHeading>
      <Card padding="md">
        <ItemRow
          icon="time-outline"
          title={joinDetails('Signed on', startText)}
          detail={joinDetails(vehicle?.rego, vehicle?.configuration)}
        />
        <CloseShiftButton shift={shift} />
      </Card>
    </>
  );
}

interface RunFooterProps {
  completedJobs: Job[];
  shift: Shift | undefined;
}

/** What follows the unfinished jobs of a run: its completed jobs, then the open shift. */
export function RunFooter({ completedJobs, shift }: RunFooterProps): ReactNode {
  return (
    <Column>
      {completedJobs.length > 0 && (
        <SectionHeading style={styles.heading}>Completed</SectionHeading>
      )}
      {completedJobs.map((job, index) => (
        <Card key={job.id} padding="md" onPress={() => router.push(`/allocator/jobs/${job.id}`)}>
          <Row>
            <Tile tone="success" text={String(index + 1)} />
            <RunJobSummary job={job} />
            <Icon name="chevron-forward" color="muted" />
          </Row>
        </Card>
      ))}
      {shift && <ShiftSection shift={shift} />}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.sm } });
