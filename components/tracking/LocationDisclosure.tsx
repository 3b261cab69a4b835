import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ItemRow } from '@/components/ui/ItemRow';
import { useCompany } from '@/hooks/session/useAccount';

/** What is shared, with whom and when. It precedes the system's permission prompt. */
export function LocationDisclosure(): ReactNode {
  const company = useCompany();
  return (
    <Card>
      <ItemRow
        icon="location-outline"
        title="What is shared"
        detail="Your location every 30 seconds, how long you wait at each site, and where you take each proof."
      />
      <Divider />
      <ItemRow
        icon="people-outline"
        title="Who sees it"
        detail={`Allocators and admins at ${company.name}.`}
      />
      <Divider />
      <ItemRow
        icon="time-outline"
        title="Only while you're on shift"
        detail="Even when the app is closed or not in use. It stops when you end your shift or sign out."
      />
    </Card>
  );
}
