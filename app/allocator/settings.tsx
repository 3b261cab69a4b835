import type { ReactNode } from 'react';
import { SettingsContent } from '@/components/settings/SettingsContent';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCompany } from '@/hooks/session/useAccount';

export default function AllocatorSettingsRoute(): ReactNode {
  const company = useCompany();
  return (
    <Screen header={<StackHeader title="Settings" subtitle={company.name} />}>
      <SettingsContent />
    </Screen>
  );
}
