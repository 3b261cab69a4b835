import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ChecklistRunner } from '@/components/checklists/ChecklistRunner';
import { PrestartOutcome } from '@/components/shifts/PrestartOutcome';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useActiveTemplate } from '@/hooks/checklists/useActiveTemplate';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import { getChecklistOutcome, type ChecklistSubmission } from '@/server/src/domain/checklists';
import { goBack } from '@/utils/navigation';
import { joinDetails } from '@/utils/textFormat';

export default function PrestartRoute(): ReactNode {
  const { vehicleId, jobId } = useLocalSearchParams<{ vehicleId: string; jobId?: string }>();
  const { outbox } = useSession();
  const vehicle = useRecord('vehicles', vehicleId);
  const template = useActiveTemplate('prestart');
  const [finishedPrestart, setFinishedPrestart] = useState<ChecklistSubmission | null>(null);

  async function savePrestart(prestart: ChecklistSubmission): Promise<void> {
    if (getChecklistOutcome(prestart.answers) === 'passed') {
      // The shift takes the draft's id, so finishing the same draft twice opens one shift.
      await outbox.enqueue('shiftStart', { id: prestart.id, vehicleId, prestart });
    } else {
      await outbox.enqueue('checklistResult', {
        ...prestart,
        vehicleId,
        shiftId: null,
        jobId: null,
      });
    }
    setFinishedPrestart(prestart);
  }

  if (!vehicle || !template) {
    return (
      <Screen header={<StackHeader title="Pre-start" />}>
        <FirstSyncState>
          <EmptyState
            icon="clipboard-outline"
            title="No pre-start checklist"
            message="Ask your office to set one up. A shift can't start without it."
          />
        </FirstSyncState>
      </Screen>
    );
  }
  if (finishedPrestart)
    return <PrestartOutcome prestart={finishedPrestart} rego={vehicle.rego} jobId={jobId} />;
  return (
    <ChecklistRunner
      template={template}
      contextKey={vehicleId}
      subtitle={joinDetails(vehicle.rego, vehicle.configuration)}
      onFinish={savePrestart}
      onClose={goBack}
    />
  );
}
