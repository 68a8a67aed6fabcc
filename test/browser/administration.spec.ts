import { ok } from '../support/client';
import { PASSWORD } from '../support/firm';
import { picture, reading, stamp } from '../support/inputs';
import { expect, test } from './support/fixtures';

/** The server takes the next matching write, and its reply never arrives. */
async function loseNextReply({ page }, url) {
  let isLost = false;
  await page.route(url, async route => {
    if (isLost || route.request().method() !== 'POST') return route.continue();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test('sign-in tells a wrong password from no connection, and the language sticks', async ({
  firm,
  open,
}) => {
  const app = await open.phone();
  await app.signIn(firm.tech, 'not my password');
  await app.sees('Wrong e-mail or password');
  await app.setStandIns({ airplane: 'on' });
  await app.signIn(firm.tech);
  await app.sees(/^Cannot reach the server/);
  await app.tap('繁體中文');
  await app.sees(/^未能連接伺服器/);

  await app.setStandIns({ airplane: 'off' });
  await app.tap('登入');
  await app.sees('沒有指派給你的個案');
  await app.page.reload();
  await app.tab('我的').click();
  await app.radio('English').click();
  await app.tap('Change password');
  await app.field('Current password').fill('wrong');
  await app.setPassword('a better password');
  await app.sees('This is not your current password');
  await app.field('Current password').fill(PASSWORD);
  await app.tap('Save password');
  await app.sees('Password changed');
});

test('the case form names faults, and a lost reply still makes one case', async ({
  firm,
  open,
}) => {
  const app = await open.phone(firm.admin);
  await app.tap('New case');
  await app.field('Contact phone').fill('ask the guard');
  await app.tap('Save as draft');
  await expect(app.text('This is required')).toHaveCount(2);
  await app.sees('Enter a phone number, such as 9123 4567');
  await expect(app.field('Site address')).toBeFocused();

  await app.field('Site address').fill('<b>8 Test Road</b>');
  await app.field('Contact phone').fill('+852 9123 4567');
  await app.field('Due date').fill('2099-03-01');
  await app.tap('Increase');
  await app.row('More details').click();
  await app.field('Next visit date').fill('2099-02-27');
  await app.field('Next visit time').fill('14:30');
  await loseNextReply(app, '**/api/cases');
  await app.tap('Save as draft');
  await app.sees(/^Cannot reach the server/);
  await app.field('Reference').fill('WS-1');
  await app.tap('Save as draft');

  await expect(app.row('<b>8 Test Road</b>')).toContainText('Not assigned');
  expect((await ok(firm.admin.get('/cases'))).cases).toMatchObject([
    {
      status: 'draft',
      reference: 'WS-1',
      requiredItems: 4,
      nextVisitAt: '2099-02-27T06:30:00.000Z',
    },
  ]);
});

test('editing, closing, reassigning and cancelling respect what others do meanwhile', async ({
  firm,
  open,
}) => {
  const record = await firm.caseIn('submitted');
  const app = await open.phone(firm.admin);
  await app.openCase(record);
  await app.tap('Edit');
  await app.field('Contact name').fill('Mr Ho');
  await ok(firm.admin.patch(`/cases/${record.id}`, { urgent: true, updatedAt: stamp() }));
  await app.tap('Save changes');

  await app.tap('Close');
  await ok(firm.tech.post(`/cases/${record.id}/items`, reading()));
  await app.sees('After submission');
  await app.tap('Close case');
  await app.sees(/^This case has changed since you opened it/);

  await app.tap('Reassign');
  await app.sees(/still unsent on their phone will be refused/);
  await app.field('Assignee').selectOption({ label: 'Una Wu (0 open)' });
  await app
    .dialog(/^Reassign/)
    .getByRole('button', { name: 'Reassign' })
    .click();
  await app.sees('Reassigned to Una Wu');
  await app.tap('Cancel case');
  await app.field('Reason for cancelling').fill('Flat was sold');
  await app
    .dialog(/^Cancel/)
    .getByRole('button', { name: 'Cancel case' })
    .click();
  await app.sees('Cancelled');
  expect(await firm.stored(record)).toMatchObject({
    contactName: 'Mr Ho',
    urgent: true,
    status: 'closed',
  });
});

test('staff are added through a lost reply, deactivated, reactivated and reset', async ({
  firm,
  open,
}) => {
  await firm.caseIn('assigned');
  const app = await open.phone(firm.admin);
  const signsIn = async email => {
    const password = await app.text(/^\w{4}-\w{4}-\w{4}$/).textContent();
    await ok(firm.admin.post('/auth/login', { email, password }));
    await app.tap('Done');
  };
  await app.tab('Staff').click();
  await app.tap('Add staff');
  await app.field('Name').fill('New Hand');
  await app.field('E-mail').fill(firm.tech.email);
  await app.tap('Create account');
  await app.sees('Another account uses this e-mail');
  await app.field('E-mail').fill('new@firm.test');
  await loseNextReply(app, '**/api/users');
  await app.tap('Create account');
  await app.sees(/^Cannot reach the server/);
  await app.tap('Create account');
  await signsIn('new@firm.test');
  await expect(app.row('New Hand')).toHaveCount(1);

  await app.row('Grace Lam').click();
  await app.tap('Deactivate');
  await app.sees('You cannot deactivate your own account');
  await app.tap('Back');
  await app.row('Tom Tsang').click();
  await app.tap('Deactivate');
  await app.sees(/Their 1 open case stays with them/);
  await app
    .dialog(/^Deactivate/)
    .getByRole('button', { name: 'Deactivate' })
    .click();
  await expect(app.button('Reactivate')).toBeVisible();
  await app.tap('Back');
  await app.tab('Cases').click();
  await app.sees('Assignee inactive');

  await app.tab('Staff').click();
  await app.row('Tom Tsang').click();
  await app.tap('Reactivate');
  await app.tap('Reset password');
  await app
    .dialog(/^Reset/)
    .getByRole('button', { name: 'Reset password' })
    .click();
  await signsIn(firm.tech.email);
});

test('company details and a logo are saved for the letterhead', async ({ firm, open }) => {
  const app = await open.desk(firm.admin);
  await app.tab('Profile').click();
  await app.tap('Company details');
  await app.field('Chinese name').fill('獅山維修');
  await app.choose('Choose logo', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await picture().png().toBuffer(),
  });
  await expect(app.page.getByRole('img', { name: 'Logo' }).first()).toBeVisible();
  await app.tap('Save changes');
  await app.sees('Changes saved');
  const { company } = await ok(firm.admin.get('/company'));
  expect(company).toMatchObject({ nameZh: '獅山維修', logoKey: expect.any(String) });
});
