import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useSession } from '@/hooks/session/useSession';
import { useRecordList } from '@/hooks/sync/useRecords';
import { compareStrings } from '@/server/src/domain/comparators';

export function AddLoadButtons(): ReactNode {
  const { userId } = useSession();
  const [lastJob] = useRecordList('jobs')
    .filter((job) => job.driverId === userId && job.status === 'completed')
    .sort((first, second) => compareStrings(second.completedAt ?? '', first.completedAt ?? ''));

  return (
    <Row align="stretch">
      <Button
        flex={1}
        size="compact"
        variant="outline"
        icon="add"
        label="Add load"
        onPress={() => router.push('/driver/jobs/create')}
      />
      {lastJob && (
        <Button
          flex={1}
          size="compact"
          variant="outline"
          icon="repeat"
          label="Repeat last job"
          onPress={() =>
            router.push({ pathname: '/driver/jobs/create', params: { copyFrom: lastJob.id } })
          }
        />
      )}
    </Row>
  );
}
