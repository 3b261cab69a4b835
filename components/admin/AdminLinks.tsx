import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkCard } from '@/components/ui/LinkCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { REFERENCE_LABELS } from '@/constants/adminLabels';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { REFERENCE_TYPES, type ReferenceType } from '@/server/src/domain/referenceData';

const LINK_DETAILS: Record<ReferenceType, string> = {
  vehicles: 'Mass limits, axle groups and faults',
  locations: 'Pickups, drops and their fences',
  projects: 'Groups of jobs and their documents',
  checklistTemplates: 'What drivers are asked, and when',
};

/** Renders nothing for a user who is not an admin. */
export function AdminLinks(): ReactNode {
  const { isAdmin } = useCurrentUser();
  if (!isAdmin) return null;
  return (
    <>
      <SectionHeading>Admin</SectionHeading>
      <LinkCard
        icon="people-outline"
        title="Users"
        detail="Invites, roles and access"
        onPress={() => router.push('/admin/users')}
      />
      {REFERENCE_TYPES.map((entityType) => {
        const { icon, title, listPath } = REFERENCE_LABELS[entityType];
        return (
          <LinkCard
            key={entityType}
            icon={icon}
            title={title}
            detail={LINK_DETAILS[entityType]}
            onPress={() => router.push(listPath)}
          />
        );
      })}
      <LinkCard
        icon="business-outline"
        title="Company"
        detail="Time zone, fatigue and job defaults"
        onPress={() => router.push('/admin/company')}
      />
    </>
  );
}
