import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { DocumentForm } from '@/hooks/documents/useDocumentForm';
import { useCurrentUser } from '@/hooks/session/useAccount';

/** Says who will see a driver's document, and lets an admin make it personal. */
export function DocumentPrivacyCard({ control }: { control: Control<DocumentForm> }): ReactNode {
  const { isAdmin } = useCurrentUser();
  const ownerType = useWatch({ control, name: 'ownerType' });
  const { field } = useController({ control, name: 'personal' });

  if (ownerType !== 'driver') return null;
  if (!isAdmin) {
    return (
      <Banner
        tone="info"
        icon="eye-outline"
        title="Every allocator will see this"
        message="Ask an admin to add anything personal, like a licence or medical."
      />
    );
  }
  return (
    <Card>
      <SwitchRow
        icon="lock-closed-outline"
        title="Personal"
        detail="Only admins and this driver, with their PIN"
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
