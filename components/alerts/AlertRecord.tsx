import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AnswerList } from '@/components/checklists/AnswerList';
import { LinkCard } from '@/components/ui/LinkCard';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDayRun } from '@/hooks/board/useDayRun';
import { useJobQuery } from '@/hooks/jobs/useJobQuery';
import { useSession } from '@/hooks/session/useSession';
import { useRecord, useRecords } from '@/hooks/sync/useRecords';
import { useToday } from '@/hooks/useClock';
import { canReceiveMessages } from '@/server/src/domain/messages';
import { getChecklistResult } from '@/services/api/generated/api';
import type { Alert } from '@/services/api/generated/api.schemas';
import { describeWorkload } from '@/services/board/driverStatus';
import { selectJobRoute } from '@/services/sync/selectors';
import { formatJobNumber, formatRoute } from '@/utils/jobFormat';
import { openRun, openThread } from '@/utils/runNavigation';
import { joinDetails } from '@/utils/textFormat';

function ChecklistAnswers({ resultId }: { resultId: string }): ReactNode {
  const { api } = useSession();
  const syncedResult = useRecord('checklistResults', resultId);
  const { data, error, refetch } = useQuery({
    queryKey: ['checklistResult', resultId],
    queryFn: () => getChecklistResult(resultId, api),
    enabled: !syncedResult,
  });
  const result = syncedResult ?? data;
  if (!result) return <LoadingState error={error} onRetry={refetch} />;
  return (
    <>
      <SectionHeading>{result.name} answers</SectionHeading>
      <AnswerList answers={result.answers} />
    </>
  );
}

function JobLink({ jobId }: { jobId: string }): ReactNode {
  const { data: job } = useJobQuery(jobId);
  const detail = useRecords(
    (records) =>
      job && joinDetails(formatJobNumber(job), formatRoute(selectJobRoute(records, job))),
  );
  return (
    <LinkCard
      icon="cube-outline"
      title="Open the job"
      detail={detail}
      onPress={() => router.push(`/allocator/jobs/${jobId}`)}
    />
  );
}

function RunLink({ driverId }: { driverId: string }): ReactNode {
  const { run } = useDayRun(driverId, useToday());
  return (
    <LinkCard
      icon="list-outline"
      title="Open the run"
      detail={describeWorkload(run)}
      onPress={() => openRun(driverId)}
    />
  );
}

function ThreadLink({ driverId }: { driverId: string }): ReactNode {
  const driver = useRecord('users', driverId);
  if (!driver || !canReceiveMessages(driver)) return null;
  return (
    <LinkCard
      icon="chatbubble-outline"
      title={`Message ${driver.name}`}
      onPress={() => openThread(driverId)}
    />
  );
}

/** The driver and the records that an alert is about. */
export function AlertRecord({ alert }: { alert: Alert }): ReactNode {
  return (
    <>
      <ThreadLink driverId={alert.driverId} />
      <RunLink driverId={alert.driverId} />
      {alert.jobId !== null && <JobLink jobId={alert.jobId} />}
      {alert.checklistResultId !== null && <ChecklistAnswers resultId={alert.checklistResultId} />}
    </>
  );
}
