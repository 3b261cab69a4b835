import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import type { AdminFormActions } from '@/hooks/admin/useAdminForm';

const REFUSAL_MESSAGES = {
  ...ERROR_MESSAGES,
  version_conflict: 'Someone else changed the same details first. Saving again replaces theirs.',
};

interface AdminFormScreenProps extends AdminFormActions {
  title: string;
  saveLabel: string;
  children: ReactNode;
}

export function AdminFormScreen({
  title,
  saveLabel,
  saveForm,
  discardDraft,
  refusalCode,
  children,
}: AdminFormScreenProps): ReactNode {
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={<Button icon="checkmark" label={saveLabel} onPress={saveForm} />}
    >
      {refusalCode && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="This wasn't saved"
          message={REFUSAL_MESSAGES[refusalCode]}
        />
      )}
      {discardDraft && (
        <Row>
          <Text grow color="muted">
            Showing your unsaved changes
          </Text>
          <Button
            size="compact"
            variant="dangerText"
            label="Discard changes"
            onPress={discardDraft}
          />
        </Row>
      )}
      {children}
    </Screen>
  );
}
