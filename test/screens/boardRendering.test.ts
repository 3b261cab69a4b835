import { act, screen } from '@testing-library/react-native';
import { useDriverPosition } from '@/hooks/board/useDriverPosition';
import { buildBoard } from '@/services/board/board';
import { applyRecordUpdates, listRecordUpdates } from '@/services/sync/records';
import { mergePositions } from '@/store/positionsStore';
import { launchApp } from '../support/testApp';
import { setUpJob } from '../support/testCompany';
import { createTestDevice } from '../support/testDevice';
import { getRecords } from '../support/testRuntime';

// Every row and every marker calls this hook once per render.
jest.mock('@/hooks/board/useDriverPosition', () => ({
  useDriverPosition: jest.fn(
    jest.requireActual('@/hooks/board/useDriverPosition').useDriverPosition,
  ),
}));
jest.mock('@/services/board/board', () => {
  const actual = jest.requireActual('@/services/board/board');
  return { ...actual, buildBoard: jest.fn(actual.buildBoard) };
});

const DRIVER_COUNT = 200;
const JOB_COUNT = 2000;

function addFleet(session, { job, shift }, at) {
  const records = getRecords(session);
  const users = Array.from({ length: DRIVER_COUNT }, (_, index) => ({
    ...records.users[job.driverId],
    id: `driver-${index}`,
    name: `Carrier ${index}`,
  }));
  const shifts = users.map(({ id }) => ({ ...shift, id: `shift-${id}`, driverId: id }));
  const jobs = Array.from({ length: JOB_COUNT }, (_, index) => ({
    ...job,
    id: `job-${index}`,
    driverId: `driver-${index % DRIVER_COUNT}`,
  }));
  session.recordsStore.setState({
    records: applyRecordUpdates(records, listRecordUpdates({ users, shifts, jobs })),
  });
  mergePositions(
    session.positionsStore,
    users.map(({ id }, index) => ({ driverId: id, lat: -34 + index / 1000, lng: 151, at })),
  );
}

test.each([
  ['within the bounds of the map', -33.9],
  ['beyond the bounds of the map', -30],
])(
  'with 200 drivers, a position %s re-renders only its own row and marker',
  async (_description, lat) => {
    const fixtures = await setUpJob();
    const now = new Date();
    const device = createTestDevice({ clock: { now: () => now } });
    const { session } = await launchApp(fixtures.company.allocator, { device });
    await act(async () => addFleet(session, fixtures, fixtures.shift.startAt));
    await screen.findByText('Today · 0 of 2,001 loads');
    expect(screen.getAllByLabelText(/^Map marker/)).toHaveLength(DRIVER_COUNT);
    expect(screen.getAllByText(/^Carrier/).length).toBeLessThan(30);

    jest.clearAllMocks();
    const position = { driverId: 'driver-1', lat, lng: 151, at: now.toISOString() };
    act(() => mergePositions(session.positionsStore, [position]));

    expect(useDriverPosition.mock.calls).toEqual([['driver-1'], ['driver-1']]);
    expect(device.services.maps.MapMarker.mock.calls.map(([props]) => props.lat)).toEqual([lat]);
    expect(buildBoard).not.toHaveBeenCalled();
  },
);
