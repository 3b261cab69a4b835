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
import { useRecordList } from '@/hooks/sync/useRecords';

interface SetupStep {
  icon: IconName;
  title: string;
  detail: string;
  actionLabel: string;
  href: string;
  /** The list of what has been added, which also offers the CSV import. */
  listHref?: string;
  isDone: boolean;
}

function isActive({ archivedAt }: { archivedAt: string | null }): boolean {
  return archivedAt === null;
}

function useSetupSteps(): SetupStep[] {
  const vehicles = useRecordList('vehicles');
  const locations = useRecordList('locations');
  const [driver, secondDriver] = useRecordList('users').filter(
    (user) => user.role === 'driver' && isActive(user),
  );
  const driverQuery = driver && !secondDriver ? `?driverId=${driver.id}` : '';
  return [
    {
      icon: 'bus-outline',
      title: 'Vehicles',
      detail: 'Add one, or import a CSV',
      actionLabel: 'Add your first vehicle',
      href: '/admin/vehicles/create',
      listHref: '/admin/vehicles',
      isDone: vehicles.some(isActive),
    },
    {
      icon: 'location-outline',
      title: 'Locations',
      detail: 'Where you load or tip',
      actionLabel: 'Add your first location',
      href: '/admin/locations/create',
      listHref: '/admin/locations',
      isDone: locations.some(isActive),
    },
    {
      icon: 'person-add-outline',
      title: 'Drivers',
      detail: 'Send them an invite link',
      actionLabel: 'Invite your first driver',
      href: '/admin/users/create',
      listHref: '/admin/users',
      isDone: driver !== undefined,
    },
    {
      icon: 'cube-outline',
      title: 'First job',
      detail: "Sent to the driver's phone",
      actionLabel: 'Create your first job',
      href: `/allocator/jobs/create${driverQuery}`,
      // The Board replaces the guide once a job exists.
      isDone: false,
    },
  ];
}

export function FirstRunGuide(): ReactNode {
  const steps = useSetupSteps();
  const nextStep = steps.find(({ isDone }) => !isDone);
  const completedCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <Column>
      <Card variant="hero">
        <Text variant="overline" color="muted">
          {`Getting started · ${completedCount} of ${steps.length} done`}
        </Text>
        <Text role="heading" variant="title">
          Get your first load moving
        </Text>
        <SegmentedProgress
          label="Set-up progress"
          segmentCount={steps.length}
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
      {steps.map(({ isDone, ...step }) => (
        <LinkCard
          key={step.href}
          icon={step.icon}
          tone={isDone ? 'success' : 'primary'}
          title={step.title}
          detail={step.detail}
          trailing={isDone && <Badge tone="success" icon="checkmark" label="Done" />}
          onPress={() => router.push(step.listHref ?? step.href)}
        />
      ))}
    </Column>
  );
}
