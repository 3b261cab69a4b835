import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FenceCard } from '@/components/admin/locations/FenceCard';
import { MissingRecordScreen } from '@/components/admin/MissingRecordScreen';
import { ReferenceDetailScreen } from '@/components/admin/ReferenceDetailScreen';
import { OwnerDocuments } from '@/components/documents/OwnerDocuments';
import { Banner } from '@/components/ui/Banner';
import { useRecord } from '@/hooks/sync/useRecords';
import { buildEditHref } from '@/utils/adminNavigation';

export default function LocationRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const location = useRecord('locations', id);
  if (!location) return <MissingRecordScreen entityType="locations" />;

  const { address, lat, lng, radiusM } = location;
  return (
    <ReferenceDetailScreen entityType="locations" record={location} summary={address}>
      {lat === null || lng === null ? (
        <Banner
          tone="warning"
          icon="pin-outline"
          title="No coordinates yet"
          message="Add them so that navigation is exact and waiting time starts by itself."
          onPress={() => router.push(buildEditHref('locations', id))}
        />
      ) : (
        <FenceCard lat={lat} lng={lng} radiusM={radiusM} />
      )}
      <OwnerDocuments ownerType="location" ownerId={id} />
    </ReferenceDetailScreen>
  );
}
