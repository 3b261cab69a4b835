import type { ReactNode } from 'react';
import { RoleTabs } from '@/components/navigation/RoleTabs';
import { useUnreadMessageCount } from '@/hooks/messages/useUnreadMessageCount';

export default function DriverTabsLayout(): ReactNode {
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <RoleTabs
      tabs={[
        { name: 'run', label: 'Run', icon: 'list-outline', selectedIcon: 'list' },
        { name: 'fatigue', label: 'Fatigue', icon: 'time-outline', selectedIcon: 'time' },
        {
          name: 'messages',
          label: 'Messages',
          icon: 'chatbubble-outline',
          selectedIcon: 'chatbubble',
          badgeCount: unreadMessageCount,
        },
        {
          name: 'documents',
          label: 'Documents',
          icon: 'document-text-outline',
          selectedIcon: 'document-text',
        },
        { name: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
      ]}
    />
  );
}
