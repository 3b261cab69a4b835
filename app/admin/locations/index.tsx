import type { ReactNode } from 'react';
import { ReferenceListScreen } from '@/components/admin/ReferenceListScreen';
import type { BadgeProps } from '@/components/ui/Badge';
import type { Location } from '@/services/api/generated/api.schemas';
import { describeLocation } from '@/utils/adminFormat';

function getLocationBadge({ lat }: Location): BadgeProps | null {
  return lat === null ? { tone: 'warning', label: 'No coordinates' } : null;
}

export default function LocationsRoute(): ReactNode {
  return (
    <ReferenceListScreen
      canImport
      entityType="locations"
      describeRecord={describeLocation}
      getBadge={getLocationBadge}
    />
  );
}
