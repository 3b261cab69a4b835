import type { ReactNode } from 'react';
import { RoleTabs } from '@/components/navigation/RoleTabs';
import { useOpenAlertCount } from '@/hooks/alerts/useOpenAlertCount';
import { useUnreadMessageCount } from '@/hooks/messages/useUnreadMessageCount';

export default function AllocatorTabsLayout(): ReactNode {
  const openAlertCount = useOpenAlertCount();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <RoleTabs
      tabs={[
        { name: 'board', label: 'Board', icon: 'grid-outline', selectedIcon: 'grid' },
        { name: 'jobs', label: 'Jobs', icon: 'cube-outline', selectedIcon: 'cube' },
        {
          name: 'alerts',
          label: 'Alerts',
          icon: 'warning-outline',
          selectedIcon: 'warning',
          badgeCount: openAlertCount,
        },
        {
          name: 'messages',
          label: 'Messages',
          icon: 'chatbubble-outline',
          selectedIcon: 'chatbubble',
          badgeCount: unreadMessageCount,
        },
        { name: 'more', label: 'More', icon: 'menu-outline', selectedIcon: 'menu' },
      ]}
    />
  );
}
