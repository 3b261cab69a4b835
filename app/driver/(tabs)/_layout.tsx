import type { ReactNode } from 'react';
import { RoleTabs } from '@/components/navigation/RoleTabs';

export default function DriverTabsLayout(): ReactNode {
  return (
    <RoleTabs
      tabs={[
        { name: 'run', label: 'Run', icon: 'list-outline', selectedIcon: 'list' },
        { name: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
      ]}
    />
  );
}
