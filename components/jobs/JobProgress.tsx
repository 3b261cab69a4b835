import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import type { JobStatus } from '@/server/src/domain/jobs';

const STAGE_LABELS = ['Arrive', 'Load', 'Depart', 'Arrive', 'Unload', 'Complete'];

/** A job that has not started is at no stage. */
const STAGE_INDEXES: Partial<Record<JobStatus, number>> = {
  enroute_pickup: 0,
  at_pickup: 1,
  loaded: 2,
  enroute_drop: 3,
  at_drop: 4,
  completed: STAGE_LABELS.length,
};

export function JobProgress({ status }: { status: JobStatus }): ReactNode {
  const stageIndex = STAGE_INDEXES[status];
  return (
    <Column gap="xs">
      <SegmentedProgress
        label="Job progress"
        segmentCount={STAGE_LABELS.length}
        completedCount={stageIndex ?? 0}
        hasCurrent={stageIndex !== undefined}
      />
      <Row aria-hidden gap="none">
        {STAGE_LABELS.map((label, index) => (
          <Text
            key={index}
            grow
            variant="small"
            align="center"
            numberOfLines={1}
            allowFontScaling={false}
            color={index === stageIndex ? 'primaryText' : 'muted'}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
