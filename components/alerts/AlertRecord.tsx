import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AnswerList } from '@/components/checklists/AnswerList';
import { LinkCard } from '@/components/ui/LinkCard';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session/useSession';
import { useRecords } from '@/hooks/sync/useRecords';
import { getChecklistResult } from '@/services/api/generated/api';
import type { Alert } from '@/services/api/generated/api.schemas';
import { describeJob } from '@/services/sync/selectors';

function ChecklistAnswers({ resultId }: { resultId: string }): ReactNode {
  const { api } = useSession();
  const {
    data: result,
    error,
    refetch,
  } = useQuery({
    queryKey: ['checklistResult', resultId],
    queryFn: () => getChecklistResult(resultId, api),
  });
  if (!result) return <LoadingState error={error} onRetry={refetch} />;
  return (
    <>
      <Text variant="overline" color="muted">
        {result.name} answers
      </Text>
      <AnswerList answers={result.answers} />
    </>
  );
}

function JobLink({ jobId }: { jobId: string }): ReactNode {
  const detail = useRecords((records) => describeJob(records, jobId));
  return (
    <LinkCard
      icon="cube-outline"
      title="Open the job"
      detail={detail}
      onPress={() => router.push(`/allocator/jobs/${jobId}`)}
    />
  );
}

/** The records that an alert is about. */
export function AlertRecord({ alert }: { alert: Alert }): ReactNode {
  return (
    <>
      {alert.jobId !== null && <JobLink jobId={alert.jobId} />}
      {alert.checklistResultId !== null && <ChecklistAnswers resultId={alert.checklistResultId} />}
    </>
  );
}
