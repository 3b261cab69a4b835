import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AdminLinks } from '@/components/admin/AdminLinks';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { TabHeader } from '@/components/ui/Headers';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen } from '@/components/ui/Screen';
import { useCompany, useCurrentUser } from '@/hooks/session/useAccount';

export default function MoreRoute(): ReactNode {
  const company = useCompany();
  const user = useCurrentUser();
  return (
    <Screen header={<TabHeader title="More" subtitle={company.name} />}>
      <SyncBanner />
      <LinkCard
        icon="bar-chart-outline"
        tone="success"
        title="Reports"
        detail="Invoicing, waiting time and compliance"
        onPress={() => router.push('/allocator/reports')}
      />
      <LinkCard
        icon="document-text-outline"
        tone="info"
        title="Documents"
        detail="Permits, site plans and licences"
        onPress={() => router.push('/allocator/documents')}
      />
      <LinkCard
        icon="settings-outline"
        title="Settings"
        detail={user.name}
        onPress={() => router.push('/allocator/settings')}
      />
      <AdminLinks />
    </Screen>
  );
}
