import { ok } from '../support/client';
import { expect, test } from './support/fixtures';

test('from a new technician and a new case to a closed one, on two phones', async ({
  firm,
  open,
}) => {
  const office = await open.phone(firm.admin);
  const password = await office.addTechnician('Ho Yin', 'yin@firm.test');
  await office.tab('Cases').click();
  await office.tap('New case');
  await office.field('Site address').fill('九龍深水埗福榮街１８８號６樓Ｂ室');
  await office.field('Contact phone').fill('9123 4567 / 2345 6789');
  await office.radio('Urgent').click();
  await office.tap('In a week');
  await office.field('Assignee').selectOption({ label: 'Ho Yin (0 open)' });
  await office.tap('Create and assign');
  await expect(office.row('福榮街')).toContainText('Ho Yin');
  const [record] = (await ok(firm.admin.get('/cases'))).cases;
  await office.openCase(record);

  const site = await open.phone();
  await site.signIn({ email: 'yin@firm.test' }, password);
  await site.setPassword('my own password');
  await site.openCase(record);
  for (const step of ['Check in', 'Confirm', 'Camera']) await site.tap(step);
  await site.drag('Photo to mark', [0, 0], [50, 20]);
  for (const step of ['Save', 'Inspected today', 'Kitchen', 'Ceiling', 'Submit'])
    await site.tap(step);
  await site.sees('Sent to the office for review');
  await expect(site.button('Add item')).toHaveCount(0);

  await office.sees('Kitchen ceiling');
  await office.tap('Return');
  await office.tap('Return case');
  await office.sees('This is required');
  await office.field('Comment').fill('Add a moisture reading');
  await office.tap('Return case');

  await site.sees('Add a moisture reading');
  await site.tap('Submit');
  await site.sees('Make a change before submitting again');
  await site.tap('Moisture %');
  await site.field('Value (%)').fill('41');
  await site.tap('Save');
  await site.tap('Submit');

  await office.sees('High ≥35%');
  await office.tap('Close');
  await office.tap('Close case');
  for (const app of [office, site])
    await app.sees('This case is closed and can no longer be changed');
  const actions = (await firm.stored(record)).history.map(line => line.action);
  expect(actions.slice(-5)).toEqual(['submitted', 'returned', 'item_added', 'submitted', 'closed']);
});
