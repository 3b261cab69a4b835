import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { ItemRow } from '@/components/ui/ItemRow';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/sync/useRecords';
import {
  getDocketNo,
  summariseLoadLines,
  type LoadLineSummary,
} from '@/server/src/domain/captures';
import { formatMeasurement } from '@/server/src/domain/quantities';
import type { Job } from '@/services/api/generated/api.schemas';
import { formatRequirements } from '@/utils/jobFormat';

function describeLineState(line: LoadLineSummary, job: Job): string {
  if (line.drop) return 'Delivered';
  return line.pickup ? 'On board' : formatRequirements(job.requires);
}

export function LoadCard({ job }: { job: Job }): ReactNode {
  const project = useRecord('projects', job.projectId);
  const docketNo = getDocketNo(job);
  return (
    <Card>
      {summariseLoadLines(job).map((line) => {
        const measurement = line.drop ?? line.pickup ?? line.planned;
        return (
          <ItemRow
            key={line.id}
            icon="cube-outline"
            title={line.product}
            detail={describeLineState(line, job)}
            trailing={measurement && <Text variant="title">{formatMeasurement(measurement)}</Text>}
          />
        );
      })}
      <Divider />
      {job.notes !== '' && <Text>{job.notes}</Text>}
      <DetailRow label="Customer" value={job.customer} />
      {project && <DetailRow label="Project" value={project.name} />}
      {docketNo !== null && <DetailRow label="Docket" value={docketNo} />}
    </Card>
  );
}
