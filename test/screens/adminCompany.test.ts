import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_FATIGUE_LIMITS } from '@/server/src/domain/fatigue';
import { launchAdminApp } from '../support/adminApp';

test('saves the name, time zone, a fatigue limit and the job defaults', async () => {
  const { app, company, getSavedRecords } = await launchAdminApp(() => '/admin/company');

  await app.fill('Company name', 'West Haulage');
  for (const name of [/^Time zone/, /Brisbane/, /12 h of work in 24 hours/]) await app.tap(name);
  await app.fill('Maximum work, hours', '14');
  fireEvent(screen.getByLabelText('Load restraint'), 'valueChange', true);
  await app.tap('Save settings');

  const [saved] = (await getSavedRecords('Company settings saved')).companies;
  expect(saved).toMatchObject({
    name: 'West Haulage',
    timeZone: 'Australia/Brisbane',
    defaultRequirements: { checklistTemplateIds: [company.restraintTemplate.id] },
  });
  expect(saved.fatigueLimits[3]).toEqual({ ...DEFAULT_FATIGUE_LIMITS[3], maxWorkMinutes: 14 * 60 });
});

test('explains a limit that does not fit its period, and resets to standard hours', async () => {
  const { app, getSavedRecords } = await launchAdminApp(() => '/admin/company');

  await app.tap(/12 h of work in 24 hours/);
  await app.fill('Maximum work, hours', '20');
  await app.tap('Save settings');
  expect(
    await screen.findByText(/must be long enough for the work and the rest/),
  ).toBeOnTheScreen();
  await app.tap('Reset to standard hours');
  await app.tap('Save settings');

  const [saved] = (await getSavedRecords('Company settings saved')).companies;
  expect(saved.fatigueLimits).toEqual(DEFAULT_FATIGUE_LIMITS);
});
