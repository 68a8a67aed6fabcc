import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { caseFieldsSchema } from '../../domain/schemas/caseInput';
import { ok } from '../support/client';
import { addPerson, caseIn, openCase, readCase } from '../support/firm';
import { reading } from '../support/inputs';
import { importList, outcomesOf, previewList } from '../support/spreadsheets';
import { startTestServer } from '../support/server';
import { useFirm } from '../support/useFirm';

const firm = useFirm();
afterEach(() => vi.unstubAllEnvs());

const download = (query, language = 'en') =>
  firm.admin.get(`/cases/export?assigneeId=${firm.tech.id}&${query}`, {
    'accept-language': language,
  });

const recordsOf = ([headings, ...rows]) =>
  rows.map(row => Object.fromEntries(headings.map((heading, at) => [heading, row[at]])));
const csvRecords = async query =>
  recordsOf(Papa.parse((await ok(download(`format=csv&${query}`))).toString().trim()).data);

const AWKWARD = [
  {
    siteAddress: '深水埗南昌邨３座𨋢口 <A&B>',
    reference: '00123',
    contactName: '@Mrs "Lee"',
    contactPhone: '+852 9123 4567',
    secondContactName: "'=already guarded",
    secondContactPhone: '２３４５ ６７８９',
    accessNote: '-ring twice;\u00A0then\twait _x0041_',
    description: '=SUM(A1:A2)\nsecond line,  "quoted"',
    urgent: true,
    dueDate: '2027-03-01',
    nextVisitAt: '2027-02-27T16:00:00.000Z',
    requiredItems: 7,
  },
  { siteAddress: 'Same job', reference: '00123', nextVisitAt: '2027-02-28T06:35:00.000Z' },
  { siteAddress: 'Twin' },
  { siteAddress: 'Twin' },
];

test('a workbook has real dates, text that stays text, and a sheet of readings', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const { id, caseNo } = await caseIn('in_progress', firm.admin, firm.tech, AWKWARD[0]);
  const measured = { readingValue: -3.5, readingUnit: '°C', readingQualifier: '<', note: '=1+1' };
  await ok(firm.tech.post(`/cases/${id}/items`, reading(measured)));

  const { headers, body } = await download('format=xlsx');
  expect(headers.get('content-disposition')).toMatch(/^attachment; filename=.+\.xlsx/);
  const [cases, readings] = await readExcelFile(body);
  expect(recordsOf(cases.data)).toMatchObject([
    {
      'Case number': caseNo,
      Status: 'In progress',
      Reference: '00123',
      'Site address': AWKWARD[0].siteAddress,
      'Contact phone': '+852 9123 4567',
      'Access note': AWKWARD[0].accessNote,
      Description: AWKWARD[0].description,
      'Due date': new Date('2027-03-01T00:00Z'),
      'Next visit': new Date('2027-02-28T00:00Z'),
      'Required items': 7,
    },
  ]);
  expect(recordsOf(readings.data)).toMatchObject([
    {
      'Case number': caseNo,
      Point: 'Ceiling',
      'Off scale': '<',
      Value: -3.5,
      Unit: '°C',
      Note: '=1+1',
    },
  ]);
});

test('a CSV starts with a byte-order mark and holds no formula', async () => {
  await openCase(firm.admin, { ...AWKWARD[0], assigneeId: firm.tech.id });
  expect((await ok(download('format=csv', 'zh-HK'))).toString()).toMatch(/^\uFEFF個案編號,狀態,/);
  const [record] = await csvRecords('');
  expect(record).toMatchObject({ 'Contact phone': "'+852 9123 4567", 'Due date': '2027-03-01' });
  expect(Object.values(record).filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
});

test('an export has the list’s cases in the list’s order, across its pages', async () => {
  const { admin, tech } = firm;
  const rows = Array.from({ length: 260 }, (_, at) =>
    [`Block ${at}`, `${2020 + (at % 70)}-01-01`, at % 3 ? 'N' : 'Y', tech.email].join(),
  );
  await caseIn('closed', admin, tech);
  await importList(admin, ['Address,Due,Urgent,Assignee', ...rows]);
  for (const filter of ['', 'status=closed', 'view=overdue', 'q=block25', 'q=nowhere']) {
    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(tech.get(`/cases?limit=200&cursor=${cursor}&${filter}`));
      listed.push(...page.cases.map(row => row.caseNo));
      cursor = page.nextCursor;
    }
    expect((await csvRecords(filter)).map(record => record['Case number'])).toEqual(listed);
  }
});

test.each([
  ['xlsx', 'zh-HK'],
  ['csv', 'en'],
])('an export as %s in %s gives the same open cases in another firm', async (format, language) => {
  const { admin, tech } = firm;
  const originals = [];
  for (const fields of AWKWARD) originals.push(await caseIn('assigned', admin, tech, fields));
  const calledOff = await caseIn('assigned', admin, tech);
  await ok(admin.post(`/cases/${calledOff.id}/cancel`, { reason: 'Called off' }));
  await caseIn('closed', admin, tech);
  const file = await ok(download(`format=${format}`, language));
  expect(outcomesOf(await previewList(admin, file))).toEqual([
    ...originals.map(() => 'known_case_no'),
    ...['closed', 'closed'],
  ]);

  const elsewhere = await startTestServer();
  onTestFinished(() => elsewhere.stop());
  const theirAdmin = await addPerson(elsewhere, 'admin');
  const theirTech = await addPerson(elsewhere, 'technician', {
    name: tech.name,
    email: tech.email,
  });
  await addPerson(elsewhere, 'technician', { name: tech.name });
  expect(await importList(theirAdmin, file)).toMatchObject({ created: 4, skipped: 2 });
  expect(await importList(theirAdmin, file)).toMatchObject({ created: 0, skipped: 6 });

  const { cases } = await ok(theirTech.get('/cases'));
  const copies = await Promise.all(cases.map(row => readCase(theirTech, row.id)));
  const fieldsOf = record => caseFieldsSchema.parse(record);
  expect(copies.map(fieldsOf)).toEqual(originals.map(fieldsOf));
});

test('another firm’s case is not taken for ours that has the same number', async () => {
  const { id } = await caseIn('assigned', firm.admin, firm.tech, { siteAddress: 'Our site' });
  const ours = (await ok(download('format=csv'))).toString().replace('Our site', 'Another site');
  const theirs = ours.replace(id, crypto.randomUUID());
  expect(outcomesOf(await previewList(firm.admin, ours))).toEqual(['known_case_no']);
  expect(outcomesOf(await previewList(firm.admin, theirs))).toEqual(['ready']);
});

test.each([
  ['xlsx', 'en', 'Site address'],
  ['csv', 'zh-HK', '地址'],
])(
  'the %s template in %s has no rows, and every column is matched',
  async (format, language, heading) => {
    const path = `/cases/import/template?format=${format}`;
    const file = await ok(firm.admin.get(path, { 'accept-language': language }));
    const { columns, rows } = await previewList(firm.admin, file);
    expect(rows).toEqual([]);
    expect(columns).toContainEqual(expect.objectContaining({ heading, field: 'siteAddress' }));
    expect(columns.filter(column => column.field === null)).toEqual([]);
  },
);
