import { DAY } from '../../domain/dates';
import { ok } from '../support/client';
import { dayFromToday } from '../support/inputs';
import { expect, test } from './support/fixtures';

test('a whole visit made offline survives a reload, and arrives once', async ({ visit }) => {
  const { app, stored } = await visit('assigned');
  await app.setStandIns({ airplane: 'on', location: 'silent' });
  for (const step of [
    'Check in',
    'Confirm',
    'Camera',
    'Save',
    'Inspected today',
    'No seepage found',
    'Submit',
  ]) {
    await app.tap(step);
  }
  await app.sees('Visit finished');
  await app.page.reload();
  for (const text of ['Submitted', '67%', 'Waiting for 4 uploads']) await app.sees(text);
  await expect(app.button('Photo 1').locator('img')).toHaveAttribute('src', /^blob:/);

  await app.setStandIns({ airplane: 'off' });
  await app.sees('Sent to the office for review');
  expect(await stored()).toMatchObject({
    status: 'submitted',
    checkIns: [{ locationStatus: 'unavailable' }],
    photos: [{}],
    items: [{}, {}],
  });
});

test('a start with no signal shows a case that was never opened, and finds it', async ({
  firm,
  open,
}) => {
  const record = await firm.caseIn('in_progress', { siteAddress: '九龍啓德沐寧街１２號' });
  await firm.caseIn('assigned');
  const app = await open.phone(firm.tech);
  await expect.poll(() => app.savedKeys('files')).toContain('thumb');
  await app.setStandIns({ airplane: 'on' });
  await app.page.reload();

  await app.sees('Offline – showing saved data');
  await app.field('Search number or address').fill('沐寧街12號 啟德');
  await expect(app.row(/^C-/)).toHaveCount(1);
  await app.openCase(record);
  await expect(app.button('Photo 1').locator('img')).toHaveAttribute('src', /^blob:/);
});

test('work for a reassigned case moves to "Not sent", and can be sent again', async ({
  firm,
  visit,
}) => {
  const { app, record, stored } = await visit('assigned');
  const assignTo = ({ id }) =>
    ok(firm.admin.post(`/cases/${record.id}/assign`, { assigneeId: id }));
  await app.setStandIns({ airplane: 'on' });
  for (const step of ['Bathroom', 'Wall', 'Camera', 'Save']) await app.tap(step);
  await expect(app.text('Waiting')).toHaveCount(2);
  await assignTo(firm.other);
  await app.setStandIns({ airplane: 'off' });

  await app.sees('Case not found');
  await app.tap('Back');
  await app.tap('2 not sent – tap to see why');
  for (const text of ['Not sent', 'Case reassigned', '0 waiting']) await app.sees(text);
  expect(await stored()).toMatchObject({ items: [], photos: [] });
  expect((await app.download('Share')).bytes.toString()).toContain('Bathroom wall');

  await assignTo(firm.tech);
  await app.tap('Send again');
  await expect
    .poll(stored)
    .toMatchObject({ items: [{ seepageLocation: 'Bathroom wall' }], photos: [{}] });
});

test('deactivation signs out, and queued work arrives after the next sign-in', async ({
  firm,
  visit,
}) => {
  const { app, stored } = await visit('assigned');
  const setActive = active => ok(firm.admin.patch(`/users/${firm.tech.id}`, { active }));
  await app.setStandIns({ airplane: 'on' });
  for (const step of ['Inspected today', 'Roof', 'Pipe', 'No access']) await app.tap(step);
  await expect(app.text('Waiting')).toHaveCount(3);
  await app.tap('Back');
  await app.tab('Profile').click();
  await app.tap('Sign out');
  await app.sees('Sign out with 3 unsent entries?');
  await app.tap('Stay signed in');

  await setActive(false);
  await app.setStandIns({ airplane: 'off' });
  await app.sees('Account disabled, contact your administrator');
  await setActive(true);
  await app.signIn(firm.tech);
  await expect.poll(stored).toMatchObject({ items: [{}, {}], notes: [{ kind: 'no_access' }] });
});

test('an administrator offline sees what was last loaded, and keeps a form that fails', async ({
  firm,
  open,
}) => {
  const record = await firm.caseIn('assigned');
  const app = await open.phone(firm.admin);
  await app.openCase(record);
  await app.setStandIns({ airplane: 'on' });
  await app.goToBackground();
  await expect.poll(() => app.savedKeys('values')).toContain('queries');
  await app.page.reload();
  await app.tap('Back');
  await app.sees('Offline – showing saved data');
  await app.openCase(record);

  await app.tap('Edit');
  await app.field('Description').fill('Now dripping');
  await app.tap('Save changes');
  await app.sees(/^Cannot reach the server/);
  await app.setStandIns({ airplane: 'off' });
  await app.tap('Save changes');
  await app.sees('Changes saved');
  expect((await firm.stored(record)).description).toBe('Now dripping');
});

test('with notifications refused, the list still fills', async ({ firm, open }) => {
  const app = await open.phone(firm.tech);
  await app.tab('Notifications').click();
  await app.sees('No notifications yet');
  const { caseNo } = await firm.caseIn('returned');
  await expect(app.tab('Notifications, 2 unread')).toBeVisible();
  await app.row('Case returned').click();
  await expect(app.heading(caseNo)).toBeVisible();
  await app.tap('Back');
  await app.chip('Unread').click();
  await expect(app.row(caseNo)).toHaveText([/^New case/]);
  await app.tap('Mark all read');
  await app.sees('You are up to date');
});

test('a case turns overdue at midnight, with no signal and no refresh', async ({ firm, open }) => {
  const { caseNo } = await firm.caseIn('assigned', { dueDate: dayFromToday(1) });
  const app = await open.phone();
  await app.page.clock.install();
  await app.signIn(firm.tech);
  await expect(app.row(caseNo)).not.toContainText('Overdue');
  await app.setStandIns({ airplane: 'on' });
  await app.page.clock.fastForward(2 * DAY);
  await expect(app.row(caseNo)).toContainText('Overdue');
});
