import { applyRecordUpdates, createEmptyRecords, listRecordUpdates } from './records';

const firstEvent = { id: 'event1', driverId: 'driver1', kind: 'work_start' };
const otherDriverEvent = { id: 'event2', driverId: 'driver2', kind: 'work_start' };
const records = applyRecordUpdates(
  createEmptyRecords(),
  listRecordUpdates({ jobs: [{ id: 'job1' }], fatigueEvents: [firstEvent, otherDriverEvent] }),
);

test("replaces a fatigue event without copying another driver's events", () => {
  const changedEvent = { ...firstEvent, kind: 'rest_start' };
  const updates = listRecordUpdates({ fatigueEvents: [changedEvent] });
  const { driver1, driver2 } = applyRecordUpdates(records, updates).fatigueEventsByDriverId;
  expect(driver1).toEqual([changedEvent]);
  expect(driver2).toBe(records.fatigueEventsByDriverId.driver2);
  expect(records.fatigueEventsByDriverId.driver1).toEqual([firstEvent]);
});

test('removes a fatigue event by its id alone', () => {
  const updates = listRecordUpdates({}, [{ entityType: 'fatigueEvents', entityId: 'event1' }]);
  expect(applyRecordUpdates(records, updates).fatigueEventsByDriverId).toEqual({
    driver1: [],
    driver2: [otherDriverEvent],
  });
});

test('a series of updates copies a map once and leaves baseRecords unchanged', () => {
  const first = applyRecordUpdates(records, listRecordUpdates({ jobs: [{ id: 'job2' }] }));
  const second = applyRecordUpdates(first, listRecordUpdates({ jobs: [{ id: 'job3' }] }), records);
  expect(second.jobs).toBe(first.jobs);
  expect(Object.keys(second.jobs)).toEqual(['job1', 'job2', 'job3']);
  expect(Object.keys(records.jobs)).toEqual(['job1']);
});
