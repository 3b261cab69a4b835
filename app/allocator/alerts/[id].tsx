import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AlertCard } from '@/components/alerts/AlertCard';
import { AlertRecord } from '@/components/alerts/AlertRecord';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import { useDraftAutosave } from '@/hooks/useDraft';
import { useSaveAction } from '@/hooks/useSaveAction';
import { generateId } from '@/utils/ids';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

const resolutionSchema = z.object({ note: z.string().trim().min(1, 'Say what was done about it') });

export default function AlertRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { outbox, drafts, services } = useSession();
  const alert = useRecord('alerts', id);
  const vehicle = useRecord('vehicles', alert?.vehicleId);
  const resolvedBy = useRecord('users', alert?.resolvedById);
  const draftKey = `alertResolution.${id}`;
  const form = useForm({
    defaultValues: drafts.read<{ note: string }>(draftKey) ?? { note: '' },
    resolver: zodResolver(resolutionSchema),
  });
  useDraftAutosave(draftKey, form);

  const resolveAlert = useSaveAction(
    form.handleSubmit(async ({ note }) => {
      await outbox.enqueue('alertResolution', {
        id: generateId(),
        alertId: id,
        note,
        resolvedAt: services.clock.now().toISOString(),
      });
      void drafts.remove(draftKey);
      showToast('success', 'Alert resolved');
      goBack();
    }),
  );

  const header = <StackHeader title="Alert" />;
  if (!alert) {
    return (
      <Screen header={header}>
        <FirstSyncState>
          <EmptyState icon="warning-outline" title="This alert is no longer in the inbox" />
        </FirstSyncState>
      </Screen>
    );
  }

  const hasCriticalFault = vehicle?.faults.some(
    (fault) => fault.critical && fault.checklistResultId === alert.checklistResultId,
  );
  return (
    <Screen
      header={header}
      footer={
        !alert.resolvedAt && (
          <Button
            icon="checkmark"
            label={hasCriticalFault ? `Return ${vehicle?.rego} to service` : 'Resolve'}
            onPress={resolveAlert}
          />
        )
      }
    >
      <AlertCard alert={alert} />
      {alert.resolvedAt ? (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={`Resolved by ${resolvedBy?.name ?? 'an allocator'}`}
          message={alert.resolutionNote ?? undefined}
        />
      ) : (
        <FormTextField control={form.control} name="note" label="What was done" multiline />
      )}
      <AlertRecord alert={alert} />
    </Screen>
  );
}
