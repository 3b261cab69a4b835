import type { ReactNode } from 'react';
import { SettingsContent } from '@/components/settings/SettingsContent';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCompany } from '@/hooks/session/useAccount';

export default function DriverSettingsRoute(): ReactNode {
  const company = useCompany();
  return (
    <Screen header={<TabHeader title="Settings" subtitle={company.name} />}>
      <SettingsContent />
    </Screen>
  );
}
