import { ok } from '../support/client';
import { openCase } from '../support/firm';
import { checkIn, dayFromToday, inspectionDate, seepageLocation } from '../support/inputs';
import { expect, test } from './support/fixtures';

test('1. Public sign-up blocked', async ({ open }) => {
  const { page, field } = await open.phone();
  await expect(field('E-mail')).toHaveValue('');
  await expect(page.locator('input:visible')).toHaveCount(2);
  await expect(page.getByRole('button')).toHaveText(['繁體中文', '', 'Sign in']);
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('2. Admin creates staff', async ({ firm, open }) => {
  const app = await open.phone(firm.admin);
  await app.sees('No cases yet – tap + to create');
  const password = await app.addTechnician('陳大文', 't@firm.test');
  await expect(app.row('陳大文')).toContainText('Active');
  await app.row('陳大文').click();
  await expect(app.button('Reset password')).toBeVisible();
  await expect(app.page.getByText(password)).toHaveCount(0);

  await app.tap('Back');
  await app.tab('Profile').click();
  await app.tap('Sign out');
  await app.signIn({ email: 't@firm.test' }, password);
  await expect(app.heading('Set password')).toBeVisible();
  await app.page.reload();
  await app.setPassword('1234567');
  await app.sees('Use at least 8 characters');
  await app.setPassword('12345678');
  await app.sees('No cases assigned to you');
});

test('3. Case assignment and visibility', async ({ firm, open }) => {
  const a = await firm.caseIn('assigned');
  const b = await openCase(firm.admin, { assigneeId: firm.other.id });
  const app = await open.phone(firm.tech);
  await expect(app.row(/^C-/)).toHaveText([new RegExp(a.caseNo)]);
  expect((await firm.tech.get(`/cases/${b.id}`)).status).toBe(404);
  await app.page.goto(new URL(`/cases/${b.id}`, app.page.url()).href);
  await app.sees('Case not found');
});

test('4. Overdue badge', async ({ firm, open }) => {
  const late = await firm.caseIn('assigned', { dueDate: dayFromToday(-1) });
  const onTime = await firm.caseIn('assigned');
  const app = await open.phone(firm.tech);
  await expect(app.row(late.caseNo)).toContainText('Overdue');
  await expect(app.row(onTime.caseNo)).not.toContainText('Overdue');
});

test('5. Urgent badge and sort', async ({ firm, open }) => {
  const normal = await firm.caseIn('assigned', { dueDate: dayFromToday(3) });
  const urgent = await firm.caseIn('assigned', { urgent: true });
  const app = await open.phone(firm.tech);
  await expect(app.row(/^C-/)).toContainText([`${urgent.caseNo}Urgent`, normal.caseNo]);
  await expect(app.row(normal.caseNo)).not.toContainText('Urgent');
});

test('6. Check-in with location', async ({ visit }) => {
  const { app, stored } = await visit('assigned');
  await app.tap('Check in');
  await expect(app.page.getByRole('switch', { name: 'Record location' })).toBeChecked();
  await app.tap('Confirm');
  await app.sees('In progress');
  await app.sees('22.31931, 114.16936 ±12 m');
  await expect.poll(stored).toMatchObject({
    status: 'in_progress',
    checkIns: [{ locationStatus: 'recorded', lat: 22.31931, arrivedAt: expect.any(String) }],
  });
});

test('7. Check-in without location', async ({ visit }) => {
  const { app, stored } = await visit('assigned', { standIns: { location: 'refused' } });
  await app.tap('Check in');
  await app.tap('Confirm');
  await expect(app.dialog('Check in')).toBeHidden();
  await app.sees('Location not recorded');
  await expect.poll(stored).toMatchObject({ checkIns: [{ locationStatus: 'denied', lat: null }] });
});

test('8. Photo annotation', async ({ visit }) => {
  const { app, stored } = await visit('assigned');
  await app.tap('Add photo');
  await app.dialog('Add photo').getByRole('button', { name: 'Camera' }).click();
  await app.drag('Photo to mark', [0, 0], [39, 0]);
  await app.radio('Arrow').click();
  await app.radio('Yellow').click();
  await app.drag('Photo to mark', [-117, 0], [-39, 0]);
  await app.radio('Text').click();
  await app.drag('Photo to mark', [78, 0], [78, 0]);
  await app.field('Reading or text').fill('28%');
  await app.tap('Place on photo');
  await app.tap('Save');

  const near = value => expect.closeTo(value, 2);
  const annotations = [
    { type: 'circle', cx: near(0.5), cy: near(0.5), r: near(0.1), color: 'red' },
    { type: 'arrow', x1: near(0.2), x2: near(0.4), color: 'yellow' },
    { type: 'text', x: near(0.7), value: '28%' },
  ];
  await expect.poll(stored).toMatchObject({ photos: [{ width: 2048, height: 1536, annotations }] });
  await app.page.reload();
  await app.tap('Photo 1');
  const photo = app.page.getByRole('img', { name: 'Photo 1' });
  await expect(photo.locator('circle').last()).toBeVisible();
  await expect(photo.locator('path').last()).toBeVisible();
  await expect(photo.locator('text').last()).toHaveText('28%');
});

test('9. Progress update', async ({ visit }) => {
  const { app, stored } = await visit('assigned');
  await app.tap('Add item');
  await app.radio('Inspection date').click();
  await app.tap('Save');
  await app.sees('33%');
  await app.tap('Add item');
  await app.field('Label').fill('Ceiling');
  await app.field('Value').fill('28');
  await app.tap('Save');
  await app.sees('67%');
  await expect.poll(stored).toMatchObject({ progress: 67 });
});

test('10. Submit requirements', async ({ firm, visit }) => {
  const { app, record, stored } = await visit('assigned');
  await ok(firm.tech.post(`/cases/${record.id}/checkins`, checkIn()));
  await ok(firm.tech.post(`/cases/${record.id}/items`, inspectionDate()));
  await ok(firm.tech.post(`/cases/${record.id}/items`, seepageLocation()));
  await app.sees('67%');
  await app.tap('Submit');
  await expect(app.dialog('Not ready to submit').getByRole('button')).toHaveText([
    '',
    'At least one photo',
  ]);
  await app.tap('At least one photo');
  await expect(app.dialog('Add photo')).toBeVisible();
  expect((await stored()).status).toBe('in_progress');
});

test('11. Offline queue', async ({ visit }) => {
  const { app, stored } = await visit('assigned');
  await app.setStandIns({ airplane: 'on' });
  await app.tap('Inspected today');
  await app.tap('Camera');
  await app.tap('Save');
  await expect(app.text('Waiting')).toHaveCount(2);
  await app.tap('Back');
  await app.tap('Offline – showing saved data 2 waiting');
  await expect(app.button('Retry uploads')).toBeVisible();
  expect(await stored()).toMatchObject({ items: [], photos: [] });

  await app.setStandIns({ airplane: 'off' });
  await app.sees('0 waiting');
  expect(await stored()).toMatchObject({
    items: [{ kind: 'inspection_date' }],
    photos: [{ source: 'camera' }],
  });
});

test('12. Assignment notification', async ({ firm, open }) => {
  const app = await open.phone(firm.tech, { standIns: { notifications: 'allowed' } });
  await app.sees('No cases assigned to you');
  const { caseNo } = await firm.caseIn('assigned');
  await app.tap(`New case ${caseNo}`);
  await expect(app.heading(caseNo)).toBeVisible();
});
