import type { ReactNode } from 'react';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { REFERENCE_LABELS } from '@/constants/adminLabels';
import { capitaliseFirstLetter } from '@/utils/textFormat';

const LABELS = { ...REFERENCE_LABELS, users: { icon: 'person-outline', noun: 'user' } } as const;

export function MissingRecordScreen({
  entityType,
}: {
  entityType: keyof typeof LABELS;
}): ReactNode {
  const { icon, noun } = LABELS[entityType];
  return (
    <Screen header={<StackHeader title={capitaliseFirstLetter(noun)} />}>
      <FirstSyncState>
        <EmptyState
          icon={icon}
          title={`Can't find this ${noun}`}
          message="Go back and choose it from the list."
        />
      </FirstSyncState>
    </Screen>
  );
}
