import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { RequirementCard } from '@/components/capture/RequirementCard';
import { PhotoField } from '@/components/media/PhotoField';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { FocusTarget } from '@/components/ui/ScrollArea';
import { useProblemForm } from '@/hooks/alerts/useProblemForm';
import { useRecords } from '@/hooks/sync/useRecords';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import {
  isProblemNoteRequired,
  PROBLEM_DEFINITIONS,
  PROBLEM_REASONS,
} from '@/server/src/domain/problems';
import { describeJob } from '@/services/sync/selectors';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

const REASON_OPTIONS = PROBLEM_REASONS.map((value) => ({
  value,
  label: PROBLEM_DEFINITIONS[value].label,
}));

export default function ProblemRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();
  const subtitle = useRecords((records) => jobId && describeJob(records, jobId));
  const isServerReachable = useSyncStatus('isServerReachable');
  const { control, draftKey, sendReport } = useProblemForm(jobId || null, () => {
    if (isServerReachable) showToast('success', 'Problem reported');
    else showToast('warning', 'Report saved, not sent yet', "It sends when you're back in range.");
    goBack();
  });
  const [reason, note] = useWatch({ control, name: ['reason', 'note'] });

  return (
    <Screen
      header={<StackHeader title="Report a problem" subtitle={subtitle} />}
      footer={<Button icon="megaphone-outline" label="Send report" onPress={sendReport} />}
    >
      {!isServerReachable && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="You're offline"
          message="The report sends when you're back in range. If it can't wait, use the radio."
        />
      )}
      <RequirementCard icon="warning-outline" title="What happened?" isDone={reason !== null}>
        <Controller
          control={control}
          name="reason"
          render={({ field, fieldState }) => (
            <FocusTarget ref={field.ref}>
              <ChipGroup
                label="Reason"
                options={REASON_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
              <FieldError message={fieldState.error?.message} />
            </FocusTarget>
          )}
        />
        {reason === 'accident' && (
          <Banner tone="danger" icon="call" title="Anyone hurt or in danger? Call 000 first." />
        )}
      </RequirementCard>
      <RequirementCard
        icon="create-outline"
        title="Details"
        isDone={note.trim() !== ''}
        badge={!isProblemNoteRequired(reason) && <Badge tone="neutral" label="Optional" />}
      >
        <FormTextField control={control} name="note" label="Note" multiline />
        <Controller
          control={control}
          name="photoUrls"
          render={({ field }) => (
            <PhotoField
              targetKey={draftKey}
              prompt="Take a photo"
              urls={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RequirementCard>
    </Screen>
  );
}
