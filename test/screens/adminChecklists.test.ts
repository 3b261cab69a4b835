import { fireEvent, screen } from '@testing-library/react-native';
import { STARTER_TEMPLATES } from '@/server/src/domain/starterTemplates';
import { launchAdminApp } from '../support/adminApp';

test('adds, reorders and removes items', async () => {
  const { app, company, getSavedRecords } = await launchAdminApp(
    ({ prestartTemplate }) => `/admin/checklists/${prestartTemplate.id}`,
  );

  for (const name of ['Edit', 'Add item', 'Number']) await app.tap(name);
  await app.fill('Question', 'What is the air pressure?');
  await app.fill('Lowest', '650');
  await app.fill('Unit', 'kPa');
  fireEvent(screen.getByLabelText('Critical'), 'valueChange', true);
  for (const name of [
    'Move item 3 up',
    'Move item 2 up',
    /3\. Are the mirrors/,
    'Remove item',
    'Save checklist',
  ])
    await app.tap(name);

  const { checklistTemplates } = await getSavedRecords('Checklist saved');
  expect(checklistTemplates.find(({ type }) => type === 'prestart').items).toEqual([
    {
      id: expect.any(String),
      prompt: 'What is the air pressure?',
      kind: 'number',
      critical: true,
      min: 650,
      unit: 'kPa',
    },
    { ...company.prestartTemplate.items[0], expectedValue: true },
  ]);
});

test('opens a collapsed item that is invalid', async () => {
  const { app } = await launchAdminApp(() => '/admin/checklists/create');
  await app.tap('Save checklist');
  expect(await screen.findByText('Add at least one item')).toBeOnTheScreen();

  for (const name of ['Add item', 'Number']) await app.tap(name);
  await app.fill('Question', 'Strap count?');
  await app.fill('Lowest', '6');
  await app.fill('Highest', '4');
  for (const name of [/1\. Strap count/, 'Save checklist']) await app.tap(name);

  expect(await screen.findByText("The highest can't be less than the lowest")).toBeOnTheScreen();
});

test('a new pre-start from the starter items replaces the one in use', async () => {
  const { app, getSavedRecords } = await launchAdminApp(() => '/admin/checklists');

  for (const name of ['Add checklist', /^Type/, /Before every shift/, /starter items/])
    await app.tap(name);
  await app.fill('Name', 'Daily check');
  expect(screen.getByText('This replaces “Pre-start”')).toBeOnTheScreen();
  await app.tap('Save and replace');

  const { checklistTemplates } = await getSavedRecords('Checklist saved');
  expect(
    checklistTemplates.filter(({ type, archivedAt }) => type === 'prestart' && !archivedAt),
  ).toMatchObject([{ name: 'Daily check', items: STARTER_TEMPLATES.prestart.items }]);
});

test('the pre-start in use has no Archive button', async () => {
  await launchAdminApp(({ prestartTemplate }) => `/admin/checklists/${prestartTemplate.id}`);

  expect(await screen.findByText('Every shift needs a pre-start')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Archive' })).toBeNull();
});

test('tapping an item opens the editor with that item expanded', async () => {
  const { app } = await launchAdminApp(
    ({ prestartTemplate }) => `/admin/checklists/${prestartTemplate.id}`,
  );

  await app.tap(/Are the mirrors clean/);

  expect(await screen.findByLabelText('Question')).toHaveDisplayValue('Are the mirrors clean?');
});
