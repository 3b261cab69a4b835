import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useRecords } from '@/hooks/sync/useRecords';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { getJobTimeline } from '@/services/api/generated/api';
import type { Job } from '@/services/api/generated/api.schemas';
import { buildTimeline } from '@/services/reports/timeline';
import { TimelineRow } from './TimelineRow';

export function JobTimeline({ job }: { job: Job }): ReactNode {
  const { api } = useSession();
  const timeZone = useTimeZone();
  const isOnline = useSyncStatus('isServerReachable');
  const records = useRecords(({ locations, projects, users }) => ({ locations, projects, users }));
  const { data, isError, isLoading, refetch } = useQuery({
    queryKey: ['jobTimeline', job.id, job.updatedAt],
    queryFn: () => getJobTimeline(job.id, api),
    placeholderData: keepPreviousData,
    // A job without a number has not reached the server yet.
    enabled: isOnline && job.jobNumber !== null,
  });
  const entries = buildTimeline(job, data, { records, timeZone });

  return (
    <>
      <SectionHeading>Timeline</SectionHeading>
      {!isOnline && !data && (
        <Text color="muted">Edits and checklists load when you are back online.</Text>
      )}
      {isOnline && isError && (
        <Banner
          tone="warning"
          icon="refresh"
          title="Couldn't load the edits and checklists"
          message="Tap to try again."
          onPress={() => void refetch()}
        />
      )}
      {entries.length > 0 && (
        <Card gap="none">
          {entries.map((entry) => (
            <TimelineRow key={entry.id} entry={entry} isLast={entry === entries.at(-1)} />
          ))}
        </Card>
      )}
      {isLoading && <Text color="muted">Loading edits and checklists…</Text>}
    </>
  );
}
