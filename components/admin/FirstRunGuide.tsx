import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { useRecords } from '@/hooks/sync/useRecords';
import type { Records } from '@/services/sync/records';

interface SetupStep {
  icon: IconName;
  title: string;
  detail: string;
  actionLabel: string;
  href: string;
  isDone: (records: Records) => boolean;
}

const SETUP_STEPS: SetupStep[] = [
  {
    icon: 'bus-outline',
    title: 'Vehicle',
    detail: 'Its rego and mass limits',
    actionLabel: 'Add your first vehicle',
    href: '/admin/vehicles/create',
    isDone: ({ vehicles }) => Object.values(vehicles).some(({ archivedAt }) => !archivedAt),
  },
  {
    icon: 'location-outline',
    title: 'Location',
    detail: 'Where you load or tip',
    actionLabel: 'Add your first location',
    href: '/admin/locations/create',
    isDone: ({ locations }) => Object.values(locations).some(({ archivedAt }) => !archivedAt),
  },
  {
    icon: 'person-add-outline',
    title: 'Driver',
    detail: 'Send them an invite link',
    actionLabel: 'Invite your first driver',
    href: '/admin/users/create',
    isDone: ({ users }) =>
      Object.values(users).some(({ role, archivedAt }) => role === 'driver' && !archivedAt),
  },
  {
    icon: 'cube-outline',
    title: 'Job',
    detail: "Sent to the driver's phone",
    actionLabel: 'Create your first job',
    href: '/allocator/jobs/create',
    isDone: ({ jobs }) => Object.keys(jobs).length > 0,
  },
];

export function FirstRunGuide(): ReactNode {
  const remainingSteps = useRecords((records) =>
    SETUP_STEPS.filter((step) => !step.isDone(records)),
  );
  const [nextStep] = remainingSteps;
  const completedCount = SETUP_STEPS.length - remainingSteps.length;

  return (
    <Column>
      <Card variant="hero">
        <Text variant="overline" color="muted">
          {`Getting started · ${completedCount} of ${SETUP_STEPS.length} done`}
        </Text>
        <Text role="heading" variant="title">
          Get your first load moving
        </Text>
        <SegmentedProgress
          label="Set-up progress"
          segmentCount={SETUP_STEPS.length}
          completedCount={completedCount}
        />
        {nextStep && (
          <Button
            variant="accent"
            icon={nextStep.icon}
            label={nextStep.actionLabel}
            onPress={() => router.push(nextStep.href)}
          />
        )}
      </Card>
      {SETUP_STEPS.map((step) => {
        const isDone = !remainingSteps.includes(step);
        return (
          <LinkCard
            key={step.href}
            icon={step.icon}
            tone={isDone ? 'success' : 'primary'}
            title={step.title}
            detail={step.detail}
            trailing={isDone && <Badge tone="success" icon="checkmark" label="Done" />}
            onPress={() => router.push(step.href)}
          />
        );
      })}
    </Column>
  );
}
