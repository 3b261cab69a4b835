import { act, screen } from '@testing-library/react-native';
import { Avatar } from '@/components/ui/Avatar';
import { sendMessage } from '@/server/test/support/messageActions';
import { applyRecordUpdates, listRecordUpdates } from '@/services/sync/records';
import { launchApp } from '../support/testApp';
import { setUpCompany } from '../support/testCompany';
import { getRecords } from '../support/testRuntime';

// Every row renders one Avatar.
jest.mock('@/components/ui/Avatar', () => ({
  Avatar: jest.fn(jest.requireActual('@/components/ui/Avatar').Avatar),
}));

const DRIVER_COUNT = 200;

function addRecords(session, recordSet) {
  const records = applyRecordUpdates(getRecords(session), listRecordUpdates(recordSet));
  return act(async () => session.recordsStore.setState({ records }));
}

test('with 200 drivers, a new message re-renders only the row of its thread', async () => {
  const { company, driver } = await setUpCompany();
  const message = await sendMessage(driver, company.driver, 'Running late');
  const { session } = await launchApp(company.allocator, { url: '/allocator/messages' });
  await screen.findByText('Running late');
  const users = Array.from({ length: DRIVER_COUNT }, (_, index) => ({
    ...getRecords(session).users[company.driver.id],
    id: `driver-${index}`,
    name: `Carrier ${index}`,
  }));
  await addRecords(session, { users });
  expect((await screen.findAllByText(/^Carrier/)).length).toBeLessThan(30);

  Avatar.mockClear();
  await addRecords(session, { messages: [{ ...message, id: 'message-2', body: 'Moving again' }] });

  expect(Avatar.mock.calls.map(([props]) => props.name)).toEqual(['Driver One']);
});
