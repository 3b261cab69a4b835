import type { ReactNode } from 'react';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { REFERENCE_LABELS } from '@/constants/adminLabels';
import type { ReferenceType } from '@/server/src/domain/referenceData';
import { capitaliseFirstLetter } from '@/utils/textFormat';

export function MissingRecordScreen({ entityType }: { entityType: ReferenceType }): ReactNode {
  const { icon, noun } = REFERENCE_LABELS[entityType];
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
