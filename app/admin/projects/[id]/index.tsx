import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '@/components/admin/MissingRecordScreen';
import { ReferenceDetailScreen } from '@/components/admin/ReferenceDetailScreen';
import { OwnerDocuments } from '@/components/documents/OwnerDocuments';
import { useRecord, useRecordList } from '@/hooks/sync/useRecords';
import { isJobUnfinished } from '@/server/src/domain/jobs';
import { formatCount } from '@/utils/textFormat';

export default function ProjectRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useRecord('projects', id);
  const unfinishedJobs = useRecordList('jobs').filter(
    (job) => job.projectId === id && isJobUnfinished(job),
  );
  if (!project) return <MissingRecordScreen entityType="projects" />;

  return (
    <ReferenceDetailScreen
      entityType="projects"
      record={project}
      summary={formatCount(unfinishedJobs.length, 'unfinished job')}
    >
      <OwnerDocuments ownerType="project" ownerId={id} />
    </ReferenceDetailScreen>
  );
}
