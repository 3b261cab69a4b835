import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { JobFormController } from '@/hooks/jobs/useJobForm';
import { useSession } from '@/hooks/session/useSession';
import { useDraft } from '@/hooks/useDraft';
import { goBack } from '@/utils/navigation';

interface JobFormScreenProps {
  controller: JobFormController;
  title: string;
  subtitle?: string;
  submitLabel: string;
  children: ReactNode;
}

function DiscardDraftButton({ draftKey }: { draftKey: string }): ReactNode {
  const { drafts } = useSession();
  const hasDraft = useDraft(draftKey) !== undefined;
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    void drafts.remove(draftKey);
    goBack();
  }

  if (!hasDraft) return null;
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Discard draft"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard this draft?"
          message="What you entered here hasn't been saved."
          confirmLabel="Discard"
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function JobFormScreen({
  controller: { form, draftKey, isDraftRestored, submit },
  title,
  subtitle,
  submitLabel,
  children,
}: JobFormScreenProps): ReactNode {
  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={subtitle}
          trailing={<DiscardDraftButton draftKey={draftKey} />}
        />
      }
      footer={<Button icon="checkmark" label={submitLabel} onPress={submit} />}
    >
      {isDraftRestored && (
        <Banner tone="info" icon="document-text-outline" title="Continuing your unsaved draft" />
      )}
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}
