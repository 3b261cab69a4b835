import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AnswerList } from '@/components/checklists/AnswerList';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/Headers';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useInstantFormatter } from '@/hooks/reports/useInstantFormatter';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import { getChecklistResult } from '@/services/api/generated/api';
import { joinDetails } from '@/utils/textFormat';

const OUTCOME_BANNERS = {
  passed: { tone: 'success', icon: 'checkmark-circle', title: 'Passed' },
  failed: { tone: 'danger', icon: 'close-circle', title: 'Failed' },
} as const;

export default function ChecklistResultRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api } = useSession();
  const formatInstant = useInstantFormatter();
  const query = useQuery({
    queryKey: ['checklistResult', id],
    queryFn: () => getChecklistResult(id, api),
  });
  const checklist = query.data;
  const driver = useRecord('users', checklist?.driverId);
  const vehicle = useRecord('vehicles', checklist?.vehicleId);

  return (
    <Screen
      header={<StackHeader title={checklist?.name ?? 'Checklist'} subtitle={vehicle?.rego} />}
    >
      {checklist ? (
        <>
          <Banner
            {...OUTCOME_BANNERS[checklist.result]}
            message={joinDetails(formatInstant(checklist.completedAt), driver?.name)}
          />
          <AnswerList answers={checklist.answers} />
        </>
      ) : (
        <LoadingState error={query.error} onRetry={query.refetch} />
      )}
    </Screen>
  );
}
