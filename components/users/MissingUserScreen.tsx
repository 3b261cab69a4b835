import type { ReactNode } from 'react';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';

export function MissingUserScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="User" />}>
      <FirstSyncState>
        <EmptyState icon="person-outline" title="This user isn't in your company" />
      </FirstSyncState>
    </Screen>
  );
}
