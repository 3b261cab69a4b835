import { screen } from '@testing-library/react-native';
import { MS_PER_DAY } from '@/server/src/domain/time';
import { launchAdminApp } from '../support/adminApp';
import { saveRecord } from '../support/testCompany';

test("an admin's empty Board offers the first step that is not done", async () => {
  const { app, company } = await launchAdminApp(() => '/allocator/board');
  await screen.findByRole('button', { name: 'Create your first job' });

  for (const { id } of [company.vehicle, company.otherVehicle]) {
    await saveRecord(company, 'vehicles', { archivedAt: new Date().toISOString() }, id);
  }
  await app.tap('Add your first vehicle');

  expect(await screen.findByText('New vehicle')).toBeOnTheScreen();
});

test('an established company without recent jobs or shifts gets the Board', async () => {
  const { company } = await launchAdminApp(() => '/allocator/board');
  const joinedAt = new Date(Date.now() - 4 * MS_PER_DAY).toISOString();

  await saveRecord(company, 'users', { joinedAt }, company.driver.id);

  await screen.findAllByRole('button', { name: 'Add job' });
  expect(screen.queryByText('Get your first load moving')).toBeNull();
});
