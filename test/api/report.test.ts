import { describe, expect, test } from 'vitest';
import { ok } from '../support/client';
import { COMPANY, logoForm } from '../support/company';
import { caseIn, openCase } from '../support/firm';
import * as input from '../support/inputs';
import { ARROW, inkOnWall, MARKS, near, plainWall } from '../support/markedPhoto';
import { readPdf, renderFirstPage } from '../support/pdf';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

const FIRST_VISIT = '2026-01-05T02:15:00Z';
// Already the next day in Hong Kong.
const SECOND_VISIT = '2026-01-18T23:40:00Z';

async function startCase(fields = {}) {
  const record = await openCase(firm.admin, { assigneeId: firm.tech.id, ...fields });
  const add = async (route, body) => ok(firm.tech.post(`/cases/${record.id}/${route}`, await body));
  return { ...record, add };
}

const download = ({ id }, lang = 'en') => ok(firm.tech.get(`/cases/${id}/report.pdf?lang=${lang}`));
const reportOf = async (record, lang?) => readPdf(await download(record, lang));
const photo = (fields, bytes?) => input.photoForm(input.photoMeta(fields), bytes);
const findings = fields => ({ ...fields, updatedAt: input.stamp() });
const moisture = fields => input.reading({ readingType: 'moisture', ...fields });

async function usualCase() {
  await ok(firm.admin.send('PUT', '/company', COMPANY));
  await ok(firm.admin.post('/company/logo', logoForm(await input.picture().png().toBuffer())));
  const contact = { contactName: 'Mr Ho', contactPhone: '9123 4567' };
  const record = await startCase({ reference: 'WF/26/41', ...contact });
  const location = input.seepageLocation({ note: 'Brown stain' });
  await record.add('items', location);
  for (const [moment, readingValue] of Object.entries({ [FIRST_VISIT]: 62, [SECOND_VISIT]: 21 })) {
    await record.add('checkins', input.checkIn({ arrivedAt: moment }));
    await record.add('items', moisture({ readingValue, recordedAt: moment }));
  }
  await record.add('photos', photo({ itemId: location.id, caption: 'By the drain' }));
  await record.add(
    'findings',
    findings({ findings: 'Torn membrane', recommendations: 'Relay it' }),
  );
  await record.add('signoff', input.signOff());
  return record;
}

test.each([
  [
    'en',
    ['5 Jan 2026 10:15', '19 Jan 2026 07:40', 'Findings Torn membrane', 'Recommendations Relay it'],
    ['Point 5 Jan 2026 19 Jan 2026 Ceiling * 62% 21%', '35% threshold', 'Signed by Mrs Lee'],
    ['Photo 1 By the drain Seepage location: Bathroom ceiling', 'Page 1 of 2', 'Page 2 of 2'],
  ],
  [
    'zh-HK',
    ['2026年1月5日 10:15', '2026年1月19日 07:40', '檢查結果 Torn membrane', '建議 Relay it'],
    ['2026年1月5日 2026年1月19日 Ceiling * 62% 21%', '35% 界線', '簽署人 Mrs Lee'],
    ['相片 1 By the drain 滲水位置：Bathroom ceiling', '第 1 頁，共 2 頁', '第 2 頁，共 2 頁'],
  ],
])('a usual case reads back in %s', async (language, ...phrases) => {
  const record = await usualCase();
  const { text, pages } = await reportOf(record, language);
  const { caseNo, reference, siteAddress, contactName, contactPhone } = record;
  const facts = [caseNo, reference, siteAddress, contactName, contactPhone, firm.tech.name];
  for (const phrase of [...Object.values(COMPANY), ...facts, 'Brown stain', ...phrases.flat()]) {
    expect(text).toContain(phrase);
  }
  expect(pages[0].size).toEqual([595.28, 841.89]);
});

test('nothing that is only for staff is printed', async () => {
  const { admin, tech } = firm;
  const internal = { accessNote: 'SECRET', description: 'SECRET', secondContactName: 'SECRET' };
  const record = await caseIn('submitted', admin, tech, internal);
  const path = `/cases/${record.id}`;
  const fix = { locationStatus: 'recorded', lat: 22.3311, lng: 114.1622 };
  await ok(tech.post(`${path}/checkins`, input.checkIn(fix)));
  await ok(tech.post(`${path}/notes`, input.note({ text: 'SECRET' })));
  await ok(admin.post(`${path}/return`, { comment: 'SECRET' }));
  expect((await reportOf(record)).text).not.toMatch(/SECRET|22\.3|114\.1/);
  await ok(admin.post(`${path}/cancel`, { reason: 'SECRET' }));
  expect((await reportOf(record)).text).not.toContain('SECRET');
});

test('it is a draft until the case closes, and a cancelled case says so', async () => {
  const { admin, tech } = firm;
  const record = await caseIn('submitted', admin, tech);
  expect((await reportOf(record)).text).toContain('DRAFT');
  expect((await reportOf(record, 'zh-HK')).text).toContain('草稿 DRAFT');
  await ok(admin.post(`/cases/${record.id}/close`, { rev: record.rev }));
  expect((await reportOf(record)).text).not.toMatch(/draft|cancelled/i);

  const calledOff = await startCase();
  await ok(admin.post(`/cases/${calledOff.id}/cancel`, { reason: 'Sold the flat' }));
  const { text } = await reportOf(calledOff);
  expect(text).toMatch(/This case was cancelled on .*CANCELLED/);
  expect(text).not.toContain('DRAFT');
});

test('an empty section is left out, and one visit makes no chart', async () => {
  const record = await startCase();
  const { text, pages } = await reportOf(record);
  expect(pages).toHaveLength(1);
  expect(text).not.toMatch(/Reference|Contact|visits|Seepage|Findings|Recomm|Readings|sign|Photo/);

  await record.add('items', moisture());
  expect((await reportOf(record)).text).toMatch(/^(?!.*35%).*Readings/);
});

test('a sign-off says what was confirmed, and whether the record changed since', async () => {
  const record = await startCase();
  await record.add('signoff', input.signOff());
  const { text } = await reportOf(record);
  expect(text).toContain('By signing, I confirm');
  expect(text).not.toContain('changed after this signature');
  await record.add('items', input.reading());
  expect((await reportOf(record)).text).toContain('changed after this signature');
});

test('rare characters are real text in embedded fonts, in the body and on a photo', async () => {
  const rare = '深水埗𨋢MΩ渗💧';
  const record = await startCase({ siteAddress: `site${rare}` });
  await record.add('findings', findings({ findings: `body${rare}` }));
  await record.add('photos', photo({ annotations: [{ ...MARKS[1], value: `mark${rare}` }] }));
  const bytes = await download(record);
  // A box is glyph 0, which reads back as no character.
  const { text } = await readPdf(bytes);
  for (const place of ['site', 'body', 'mark']) expect(text).toContain(place + rare);

  const count = pattern => bytes.toString('latin1').match(pattern).length;
  expect(count(/\/FontFile2/g)).toBe(count(/\/Subtype \/(Type0|Type1|TrueType)/g));
});

describe.each([
  [800, 600],
  [600, 800],
])('on a rendered page, a %i by %i photo has', (width, height) => {
  async function render(annotations) {
    const record = await startCase();
    await record.add('photos', photo({ annotations }, await plainWall(width, height)));
    return renderFirstPage(await download(record));
  }

  test('its circle and text where they were drawn', async () => {
    const page = await render(MARKS);
    const round = { width: 240 / width, height: 240 / height };
    expect(inkOnWall(page, 'red')).toEqual(near({ x: 0.25, y: 0.4, ...round }));
    expect(inkOnWall(page, 'yellow')).toMatchObject(near({ x: 0.7, y: 0.75 }));
  });

  test('its arrow where it was drawn', async () => {
    const ink = inkOnWall(await render([ARROW]), 'red');
    expect(ink).toEqual(near({ x: 0.4, y: 0.6, width: 0.4, height: 0.6 }));
  });
});

test('long text and long tables continue over pages and lose nothing', async () => {
  const record = await startCase();
  const words = Array.from({ length: 900 }, (_, index) => `w${index}.`);
  const lines = Array.from({ length: 90 }, (_, index) => `n${index}.`);
  const labels = Array.from({ length: 30 }, (_, index) => `p${index}.`);
  const unbroken = 'x'.repeat(300) + '滲'.repeat(200);
  await record.add('findings', findings({ findings: words.join(' '), recommendations: unbroken }));
  await record.add('items', input.seepageLocation({ note: lines.join('\n') }));
  for (const readingLabel of labels) await record.add('items', moisture({ readingLabel }));

  const { text, pages } = await reportOf(record);
  expect(text.match(/\b[nw]\d+\./g)).toEqual([...lines, ...words]);
  expect(text.match(/\bp\d+\./g).sort()).toEqual(labels.sort());
  expect(text.match(/[x滲]/g).join('')).toBe(unbroken);

  const tablePages = pages.filter(page => /\bp\d+\./.test(page.text));
  expect(tablePages.length).toBeGreaterThan(1);
  for (const page of tablePages) expect(page.text).toContain('Point');
  for (const [index, page] of pages.entries()) {
    expect(page.text).toMatch(new RegExp(`Page ${index + 1} of ${pages.length} ?DRAFT`));
    const outside = page.pieces.filter(piece => piece.right > 549 || piece.fromBottom < 30);
    expect(outside.filter(piece => !/^(DRAFT| ?)$/.test(piece.text))).toEqual([]);
  }
});

test('many visits are spread over several tables, with every reading of a day', async () => {
  const record = await startCase();
  for (const [index, day] of [1, 2, 3, 4, 5, 6, 7, 7].entries()) {
    const recordedAt = `2026-03-0${day}T0${index}:00:00Z`;
    await record.add('items', input.reading({ readingValue: 11 + index, recordedAt }));
  }
  expect((await reportOf(record)).text).toMatch(
    /4 Mar 2026 Ceiling 11% 12% 13% 14% Point 5 Mar 2026 .* Ceiling 15% 16% 17% 18%/,
  );
});
