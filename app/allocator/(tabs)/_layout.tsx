import type { ReactNode } from 'react';
import { RoleTabs } from '@/components/navigation/RoleTabs';
import { useOpenAlertCount } from '@/hooks/alerts/useOpenAlertCount';

export default function AllocatorTabsLayout(): ReactNode {
  const openAlertCount = useOpenAlertCount();
  return (
    <RoleTabs
      tabs={[
        { name: 'jobs', label: 'Jobs', icon: 'cube-outline', selectedIcon: 'cube' },
        {
          name: 'alerts',
          label: 'Alerts',
          icon: 'warning-outline',
          selectedIcon: 'warning',
          badgeCount: openAlertCount,
        },
        { name: 'more', label: 'More', icon: 'menu-outline', selectedIcon: 'menu' },
      ]}
    />
  );
}
