import { ok } from '../support/client';
import { dayFromToday, photoForm } from '../support/inputs';
import { expect, test } from './support/fixtures';

const csv = content => ({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });

test('the office imports 300 cases, assigns 12, closes one, gets its report and exports', async ({
  firm,
  open,
}) => {
  const [first, second] = [await firm.caseIn('submitted'), await firm.caseIn('submitted')];
  await ok(firm.tech.post(`/cases/${first.id}/photos`, await photoForm()));
  const rows = Array.from({ length: 300 }, (_, index) => `深水埗福榮街${index + 1}號,1/3/2099,x`);
  const app = await open.desk(firm.admin);

  await app.tap('Import and export');
  await app.row('Import cases').click();
  await app.choose(
    'Choose an Excel or CSV file',
    csv(['地址,到期日,Colour', ...rows, 'Lost Road,soon,x'].join('\n')),
  );
  for (const text of [
    '300 ready · 0 skipped · 1 with errors',
    'Line 302',
    'Colour',
    /^Dates are read day first/,
  ]) {
    await app.sees(text);
  }
  await app.tap('Import 300 cases');
  await expect(app.page.getByRole('status')).not.toBeEmpty();
  expect((await ok(firm.admin.get('/cases'))).counts.draft).toBe(0);
  await app.page.getByRole('switch').click();
  await app.tap('Import 300 cases');
  await expect(app.button('Draft 300')).toBeVisible();

  await app.tap('Select cases');
  for (let number = 1; number <= 12; number += 1)
    await app.chip(new RegExp(`街${number}號`)).click();
  await app.tap('Assign to…');
  await app.field('Assignee').selectOption({ label: 'Una Wu (0 open)' });
  await app.tap('Assign');
  await app.sees('12 cases assigned');
  expect((await ok(firm.other.get('/cases'))).cases).toHaveLength(12);

  await app.chip('To review').click();
  await app.openCase(first);
  for (const position of ['1 / 2', '2 / 2']) {
    await app.page.keyboard.press('ArrowRight');
    await expect(app.heading(position)).toBeVisible();
  }
  await app.page.keyboard.press('Escape');
  await app.tap('Close');
  await app.tap('Close case');
  await expect(app.heading(second.caseNo)).toBeVisible();

  await app.page.goBack();
  await expect(app.heading(first.caseNo)).toBeVisible();
  await app.tap('Report');
  const report = await app.download('Get the PDF');
  expect([report.name, report.bytes.toString('latin1', 0, 4)]).toEqual([
    `${first.caseNo}-en.pdf`,
    '%PDF',
  ]);

  await app.chip('To review').click();
  await app.tap('Import and export');
  const list = (await app.download(/^Export as CSV/)).bytes.toString();
  expect(list.match(/深水埗福榮街/g)).toHaveLength(300);
});

test('URLs, Back, reload and the keyboard work, and nothing outlasts the tab', async ({
  firm,
  open,
}) => {
  const late = await firm.caseIn('assigned', {
    dueDate: dayFromToday(-2),
    siteAddress: 'SHA TIN Plaza',
  });
  const other = await firm.caseIn('draft');
  const app = await open.desk(firm.admin);
  const { page } = app;

  await app.tab('Overview').click();
  await expect(page).toHaveURL(/\/office\/overview$/);
  await app.tap('1 Overdue');
  await expect(app.row(/^C-/)).toHaveText([new RegExp(late.caseNo)]);
  await app.row(late.caseNo).press('Enter');
  await expect(page).toHaveURL(new RegExp(`/office/cases/${late.id}\\?view=overdue$`));
  await page.reload();
  await expect(app.heading(late.caseNo)).toBeVisible();
  await expect(app.chip('Overdue')).toBeChecked();

  await app.button('Reassign').press('Enter');
  await expect(app.dialog(/^Reassign/)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.dialog(/^Reassign/)).toBeHidden();
  await page.goBack();
  await app.sees('Choose a case');
  await app.chip('Overdue').press('Space');
  await expect(app.row(other.caseNo)).toBeVisible();
  await app.field('Search number or address').fill('shatin');
  await expect(page).toHaveURL(/\/office\/?\?q=shatin$/);
  await page.reload();
  await expect(app.row(/^C-/)).toHaveText([new RegExp(late.caseNo)]);

  expect(await page.context().storageState({ indexedDB: true })).toEqual({
    cookies: [],
    origins: [],
  });
  await app.tab('Profile').click();
  await app.tap('Sign out');
  await app.signIn(firm.tech);
  await app.sees(/Technicians use the Tidemark phone app$/);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toMatch(/secret:|SHA TIN/);
});

test('an import can be re-decoded, re-matched, dated and pasted, and never doubles', async ({
  firm,
  open,
}) => {
  const app = await open.desk(firm.admin);
  await app.tap('Import cases');
  // An unknown heading, then 深水埗 in Big5 with its Hong Kong supplement.
  const big5 = Buffer.concat([Buffer.from('Whereabouts\n'), Buffer.from('b260a4f496f5', 'hex')]);
  await app.choose('Choose an Excel or CSV file', csv(big5));
  await app.radio('Big5 (Hong Kong)').click();
  await app.field('Headings').selectOption('Line 1');
  await app.field('Whereabouts').selectOption('Site address');
  await app.field('Due date for rows without one').fill('2099-03-01');
  await app.tap('Import 1 case');
  await expect(app.row('深水埗')).toBeVisible();

  await app.tap('Import and export');
  await app.row('Import cases').click();
  await app
    .field('Paste rows from a spreadsheet')
    .fill('Address\tDue date\n深水埗\t2099-03-01\n太古城\t2099-03-02');
  await app.tap('Preview');
  await app.sees(/^This row is already case C-/);
  await app.tap('Import 1 case');
  await expect(app.button('Draft 2')).toBeVisible();
});
