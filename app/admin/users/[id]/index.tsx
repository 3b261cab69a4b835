import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '@/components/admin/MissingRecordScreen';
import { OwnerDocuments } from '@/components/documents/OwnerDocuments';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen } from '@/components/ui/Screen';
import { ArchiveUserButton } from '@/components/users/ArchiveUserButton';
import { IssueLinkButton } from '@/components/users/IssueLinkButton';
import { ProfileCard } from '@/components/users/ProfileCard';
import { RestoreUserButton } from '@/components/users/RestoreUserButton';
import { useSession } from '@/hooks/session/useSession';
import { useRecord } from '@/hooks/sync/useRecords';
import { useUnsyncedItems } from '@/hooks/sync/useSyncStatus';
import type { User } from '@/services/api/generated/api.schemas';
import { hasEntity } from '@/services/sync/outboxItem';

function MainAction({ user }: { user: User }): ReactNode {
  const { userId } = useSession();
  if (user.id === userId) {
    return (
      <Button icon="key-outline" label="Change password" onPress={() => router.push('/password')} />
    );
  }
  return user.archivedAt ? <RestoreUserButton user={user} /> : <IssueLinkButton user={user} />;
}

function AccessBanner({ user }: { user: User }): ReactNode {
  const isArchivalQueued = useUnsyncedItems().some(
    (item) => hasEntity(item, 'userArchival') && item.payload.userId === user.id,
  );
  if (user.archivedAt) {
    return (
      <Banner
        tone="neutral"
        icon="archive-outline"
        title={isArchivalQueued ? 'Their access ends when this syncs' : "They can't sign in"}
        message="Restoring them lets them sign in and upload anything left on their phone."
      />
    );
  }
  if (user.joinedAt) return null;
  return (
    <Banner
      tone="info"
      icon="time-outline"
      title="They haven't joined yet"
      message="If their link is lost or has expired, resend the invite."
    />
  );
}

export default function UserRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { userId } = useSession();
  const user = useRecord('users', id);
  if (!user) return <MissingRecordScreen entityType="users" />;

  const isDriver = user.role === 'driver';
  return (
    <Screen header={<StackHeader title="User" />} footer={<MainAction user={user} />}>
      <SyncBanner />
      <ProfileCard user={user} />
      <AccessBanner user={user} />
      <LinkCard
        icon="create-outline"
        title="Edit details"
        detail="Name, email and role"
        onPress={() => router.push(`/admin/users/${id}/edit`)}
      />
      {isDriver && !user.archivedAt && (
        <LinkCard
          icon="list-outline"
          title="Run"
          detail="Their jobs and shift"
          onPress={() => router.push(`/allocator/runs/${id}`)}
        />
      )}
      {isDriver && <OwnerDocuments ownerType="driver" ownerId={id} />}
      {!user.archivedAt && id !== userId && <ArchiveUserButton user={user} />}
    </Screen>
  );
}
