import { MINUTE } from '../../domain/dates';
import { importList } from '../support/spreadsheets';
import { expect, test } from './support/fixtures';

test('a search key costs one request and a screenful, and the rest follows a pause', async ({
  firm,
  open,
}) => {
  const flats = (estate, assignee) =>
    Array.from({ length: 30 }, (_, index) => `Flat ${index} ${estate},2099-03-01,${assignee}`);
  await importList(firm.admin, [
    'Address,Due,Technician',
    ...flats('Kornhill', ''),
    ...flats('Taikoo', ''),
    ...flats('Taikoo Annex', firm.tech.email),
  ]);
  const app = await open.phone();
  const { page } = app;
  await page.clock.install();
  await app.signIn(firm.admin);
  await expect(app.row('Flat 5 Kornhill')).toBeAttached();

  const searches = [];
  page.on('request', request => {
    const query = new URL(request.url()).searchParams;
    if (query.has('q')) searches.push(query.get('status') ?? 'head');
  });
  await page.clock.pauseAt(Date.now() + MINUTE);
  await app.field('Search number or address').fill('taikoo');
  await expect(app.row(/^C-/)).toHaveCount(4);
  await expect.poll(() => searches).toEqual(['head']);

  await page.clock.resume();
  await expect(app.row('Flat 5 Taikoo')).toBeAttached();
  await expect.poll(() => searches.toSorted()).toEqual(['assigned', 'draft', 'head']);
  expect(await app.row(/^C-/).count()).toBeLessThan(20);

  const scrollTo = target =>
    expect(async () => {
      await app.row(/^C-/).last().scrollIntoViewIfNeeded({ timeout: 1000 });
      expect(await target.count()).toBeGreaterThan(0);
    }).toPass({ intervals: [50] });
  await scrollTo(app.button('Show more'));
  await app.button('Show more').first().click();
  await scrollTo(app.row(/Flat 29 Taikoo Due/));
  await scrollTo(app.row('Flat 3 Taikoo Annex'));
});
