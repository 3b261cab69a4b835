import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ItemRow } from '@/components/ui/ItemRow';
import { Row } from '@/components/ui/Layout';
import { useDriverRun } from '@/hooks/jobs/useDriverRun';
import { useCurrentUser } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useRecordList, useRecords } from '@/hooks/sync/useRecords';
import { compareStrings } from '@/server/src/domain/comparators';
import { getGeofence } from '@/server/src/domain/geofence';
import { JOB_STOPS, type JobStop } from '@/server/src/domain/jobs';
import { getStopLocationId } from '@/server/src/domain/jobSteps';
import type { LocationAccess } from '@/services/device/location';
import { formatDuration } from '@/utils/dateFormat';
import { showToast } from '@/utils/toast';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { LocationSimulationStore } from '../controls/locationSimulator';

/** About 5 km, which is outside the largest fence. */
const AWAY_OFFSET_DEGREES = 0.045;

const ACCESS_OPTIONS: { value: LocationAccess | null; label: string }[] = [
  { value: null, label: 'As on device' },
  { value: 'undetermined', label: 'Not asked' },
  { value: 'foreground_only', label: 'While in use' },
  { value: 'denied', label: 'Denied' },
];

interface LocationControlsProps {
  store: LocationSimulationStore;
}

function LatestWaitRow(): ReactNode {
  const wait = useRecordList('jobs')
    .flatMap((job) => job.waitEvents)
    .sort((first, second) => compareStrings(first.enteredAt, second.enteredAt))
    .at(-1);
  if (!wait) return null;
  const detail = wait.minutes === null ? 'Running' : `Saved: ${formatDuration(wait.minutes)}`;
  return <ItemRow icon="hourglass-outline" title="Latest wait" detail={detail} />;
}

function TruckControls({ store }: LocationControlsProps): ReactNode {
  const { truck, lastOpenedUrl } = useStore(store);
  const { currentJob } = useDriverRun(useSession().userId);
  const locations = useRecords((records) => records.locations);

  function moveToStop(stop: JobStop): void {
    const locationId = currentJob && getStopLocationId(currentJob, stop);
    const location = locationId ? locations[locationId] : undefined;
    const geofence = getGeofence(location);
    if (location && geofence)
      store.setState({ truck: { ...geofence, description: `At ${location.name}` } });
    else showToast('info', `There is no ${stop} with coordinates`);
  }

  function moveAway(): void {
    if (!truck) return showToast('info', 'Move the truck to a stop first');
    store.setState({
      truck: { ...truck, lat: truck.lat + AWAY_OFFSET_DEGREES, description: 'On the road' },
    });
  }

  return (
    <Card>
      <ItemRow
        icon="locate-outline"
        title={truck?.description ?? 'Move the truck'}
        detail="On shift, arriving takes 1 min of the clock, and leaving takes 2 min."
      />
      <Row wrap gap="sm">
        {JOB_STOPS.map((stop) => (
          <Button
            key={stop}
            size="compact"
            variant="outline"
            label={`To the ${stop}`}
            onPress={() => moveToStop(stop)}
          />
        ))}
        <Button size="compact" variant="outline" label="Drive away" onPress={moveAway} />
        {truck && (
          <Button
            size="compact"
            variant="text"
            label="Use the device's location"
            onPress={() => store.setState({ truck: null })}
          />
        )}
      </Row>
      <LatestWaitRow />
      {lastOpenedUrl !== null && (
        <ItemRow icon="navigate-outline" title="Latest navigation link" detail={lastOpenedUrl} />
      )}
    </Card>
  );
}

function PermissionControls({ store }: LocationControlsProps): ReactNode {
  const { tracker } = useSession();
  const access = useStore(store, (state) => state.access);
  return (
    <Card>
      <ItemRow icon="location-outline" title="Location permission" />
      <ChipGroup
        label="Location permission"
        options={ACCESS_OPTIONS}
        value={access}
        onChange={(value) => {
          store.setState({ access: value });
          void tracker.refreshRegistration();
        }}
      />
    </Card>
  );
}

export function LocationControls({ store }: LocationControlsProps): ReactNode {
  const isDriver = useCurrentUser().role === 'driver';
  return (
    <>
      {isDriver && <TruckControls store={store} />}
      <PermissionControls store={store} />
    </>
  );
}
