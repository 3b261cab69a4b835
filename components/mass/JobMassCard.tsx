import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { DriverJobProps } from '@/components/jobs/DriverJobGate';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/ItemRow';
import {
  findLatestMassRecord,
  findOverloads,
  formatKg,
  formatOverload,
} from '@/server/src/domain/mass';

/** The latest weighing of the driver's vehicle. Until Depart, it opens Mass to weigh again. */
export function JobMassCard({ job, shift }: DriverJobProps): ReactNode {
  const record = findLatestMassRecord(job.massRecords, shift.vehicleId);
  if (!record) return null;
  const { grossKg, limits, overLimit } = record;
  const tone = overLimit ? 'danger' : 'success';
  const detail = overLimit
    ? findOverloads(record, limits).map(formatOverload).join('\n')
    : `Limit ${formatKg(limits.grossKg)}`;
  const openMass = (): void => router.push(`/driver/jobs/${job.id}/mass`);

  return (
    <Card onPress={job.status === 'loaded' ? openMass : undefined}>
      <ItemRow
        icon="speedometer-outline"
        tone={tone}
        title={`${formatKg(grossKg)} gross`}
        detail={detail}
        trailing={<Badge tone={tone} label={overLimit ? 'Over limit' : 'Within limits'} />}
      />
    </Card>
  );
}
