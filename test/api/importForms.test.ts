import { afterEach, describe, expect, test, vi } from 'vitest';
import { outcomesOf, previewList, sendList, workbookOf, zipOf } from '../support/spreadsheets';
import { useFirm } from '../support/useFirm';

const firm = useFirm();
afterEach(() => vi.unstubAllEnvs());

const preview = (file, options?) => previewList(firm.admin, file, options);
const casesIn = async (file, options?) =>
  (await preview(file, options)).rows.filter(row => !row.skip).map(row => row.case);

const HEADINGS = ['Ref', 'Address', 'Contact', 'Phone', 'Urgent', 'Due date', 'Required items'];
const ROWS = [
  ['WS-1', 'Flat B, 12/F, "Harbour"; Court', 'José Lee', '91234567', 'yes', '2027-03-01', '4'],
  ['WS-2', '深水埗南昌邨３座𨋢口', '陳太', '+852 2345 6789', 'no', '2027-03-15', '12'],
];
const CASES = ROWS.map(
  ([reference, siteAddress, contactName, contactPhone, urgent, dueDate, items]) => ({
    ...{ reference, siteAddress, contactName, contactPhone, dueDate },
    urgent: urgent === 'yes',
    requiredItems: Number(items),
  }),
);

const quoted = cell => (/[,;"]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
const textOf = (separator = ',', rows = [HEADINGS, ...ROWS]) =>
  rows.map(row => row.map(quoted).join(separator)).join('\n');
const headedBy = headings => textOf(',', [headings.split('|'), ...ROWS]);
const CLEAN = textOf();

test.each(
  Object.entries({
    commas: CLEAN,
    semicolons: textOf(';'),
    'tabs, as pasted': `${textOf('\t')}\n`,
    'a space after each comma': textOf(', '),
    'a separator line': `sep=;\n${textOf(';')}`,
    'a byte-order mark and Windows line ends': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
    'mixed line ends': CLEAN.replace('\n', '\r'),
    'a title': `Jobs, March, 2027\nAddress:\t1 Office Road\n\n${textOf('\t')}`,
    'empty rows': `\n${CLEAN.replaceAll('\n', '\n \n,,,,,,\n')}\n,,,,,,\n`,
    'formatted rows to the end of the sheet': CLEAN + '\n,,,,,,'.repeat(200_000),
    'repeated headings and a total': textOf(',', [HEADINGS, ROWS[0], HEADINGS, ROWS[1], ['Total']]),
    'columns in another order': textOf(
      ',',
      [HEADINGS, ...ROWS].map(row => row.toReversed()),
    ),
    'other headings': headedBy(
      ' JOB NO. |site_address*|Tenant|TEL|Priority|Due (dd/mm/yy)|requiredItems',
    ),
    'Chinese headings': headedBy('編號|地址|聯絡人|電話|緊急|限期|所需項目數'),
    'headings in both languages': headedBy(
      'Ref 編號|地址 Address|姓名 (Name)|電話/Tel|緊急？|到期日 Due|項目數',
    ),
    'full-width digits': CLEAN.replace(/WS-1|91234567|2027-03-01|12$/g, text =>
      text.replace(/./g, plain => String.fromCharCode(plain.charCodeAt(0) + 0xfee0)),
    ),
    'numbers as a program writes them': CLEAN.replace('91234567', '91234567.0').replace(
      /12$/,
      '1.2E+01',
    ),
    'a phone number with thousands': CLEAN.replace('91234567', '"91,234,567"'),
    'a phone number guarded as text': CLEAN.replace('91234567', '="91234567"').replace('+', "'+"),
    'text copied from elsewhere': CLEAN.replace('é ', 'e\u0301\u00A0').replace(
      '+852',
      '\u202A+852',
    ),
    'Y and an empty cell': CLEAN.replace('yes', 'Y').replace(',no,', ',,'),
    '是 and 否': CLEAN.replace('yes', '是').replace(',no,', ',否,'),
    '緊急 and 不緊急': CLEAN.replace('yes', '緊急').replace(',no,', ',不緊急,'),
    'a tick and a dash': CLEAN.replace('yes', '✓').replace(',no,', ',-,'),
    'other forms of date': CLEAN.replace('2027-03-01', '1/3/2027').replace(
      '2027-03-15',
      '15-Mar-27',
    ),
  }),
)('a list with %s gives the same cases', async (_name, text) => {
  expect(await casesIn(text)).toMatchObject(CASES);
});

test.each(['Asia/Hong_Kong', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a workbook’s dates, numbers and booleans give the same cases under TZ=%s',
  async zone => {
    const file = await workbookOf({
      Notes: [['Address', '1 Office Road']],
      Jobs: [
        ['March jobs'],
        [],
        HEADINGS,
        [...ROWS[0].slice(0, 3), 91234567, true, new Date('2027-03-01T00:00Z'), 4],
        [...ROWS[1].slice(0, 4), false, new Date('2027-03-15T23:30Z'), 12],
      ],
    });
    vi.stubEnv('TZ', zone);
    expect(await preview(file)).toMatchObject({
      sheets: ['Notes', 'Jobs'],
      sheet: 'Jobs',
      headingLine: 3,
      notices: [{ code: 'lines_above' }],
      rows: CASES.map((fields, index) => ({ line: index + 4, case: fields })),
    });
  },
);

test('one pasted column of addresses keeps its commas', async () => {
  const cases = await casesIn('Address\nFlat B, 12/F, Oak House', { defaultDueDate: '2027-03-01' });
  expect(cases).toMatchObject([{ siteAddress: 'Flat B, 12/F, Oak House' }]);
});

test('the preview says when it takes unknown words for headings', async () => {
  const { notices } = await preview('building,code_v10\nOak House,7');
  expect(notices.map(notice => notice.code)).toContain('headings_guessed');
});

test('a long text keeps every row and its line', async () => {
  const addresses = Array.from({ length: 50 }, (_, at) => `Flat ${at},\n"Oak" House`);
  const text = `Address\n${addresses.map(quoted).join('\n'.repeat(111))}`;
  const { rows } = await preview(text, { defaultDueDate: '2027-03-01' });
  expect(rows.map(row => [row.line, row.case.siteAddress])).toEqual(
    addresses.map((address, at) => [2 + 111 * at, address]),
  );
});

describe('the order of day and month', () => {
  const due = (...dates) => ['Address,Due', ...dates.map((date, index) => `Site ${index},${date}`)];

  test('is day first, and the preview says so', async () => {
    expect(await preview(due('1/3/2027'))).toMatchObject({
      rows: [{ case: { dueDate: '2027-03-01' } }],
      notices: [{ code: 'day_first', message: expect.stringContaining('day first') }],
    });
  });

  test('is never mixed: one month-first date stops every date that could be either', async () => {
    const reply = await preview(due('3/1/2027', '3/25/2027', '2027-03-01'));
    expect(outcomesOf(reply)).toEqual(['dueDate', 'dueDate', 'ready']);
    expect(reply.rows[0].errors[0].message).toContain('line 3 has the month first');
    expect(reply.notices).toMatchObject([{ code: 'month_first' }]);
  });

  test('is not put in doubt by a date that is simply wrong', async () => {
    expect(outcomesOf(await preview(due('3/1/2027', '2/30/2027')))).toEqual(['ready', 'dueDate']);
  });

  test('is month first when the heading says so', async () => {
    expect(outcomesOf(await preview('Address,Due (mm/dd/yyyy)\nA,3/1/2027'))).toEqual(['dueDate']);
  });

  test('is in doubt in date cells that Excel made from month-first text', async () => {
    const Jobs = [
      ['Address', 'Due'],
      ['A', new Date('2027-01-03')],
      ['B', '3/25/2027'],
    ];
    expect(outcomesOf(await preview(await workbookOf({ Jobs })))).toEqual(['dueDate', 'dueDate']);
  });
});

describe('a file that is not UTF-8', () => {
  const TEXT = '地址,到期日\n深水埗南昌邨𨋢,2027-03-01';
  const FILES = {
    big5: Buffer.from(
      'a661a77d2ca8ecb4c1a4e90ab260a4f496f5ab6ea9f790689df22c323032372d30332d3031',
      'hex',
    ),
    'utf-16': Buffer.from(`\uFEFF${TEXT}`, 'utf16le'),
  };

  test.each(Object.entries(FILES))('is refused until %s is chosen', async (encoding, file) => {
    expect(await sendList(firm.admin, file)).toMatchObject({
      status: 415,
      body: { code: 'not_utf8' },
    });
    expect(await casesIn(file, { query: `dryRun&encoding=${encoding}` })).toMatchObject([
      { siteAddress: '深水埗南昌邨𨋢', dueDate: '2027-03-01' },
    ]);
  });

  test('is refused again under the wrong choice', async () => {
    const { body } = await sendList(firm.admin, FILES['utf-16'], { query: 'encoding=big5' });
    expect(body.code).toBe('wrong_encoding');
  });
});

test.each([
  ['Due', '31/2/2027', 'is not a date'],
  ['Due', '1 Mar', 'is not a date'],
  ['Due', '#REF!', 'spreadsheet error #REF!'],
  ['Description', '#N/A', 'spreadsheet error #N/A'],
  ['Description', 'a\u0000b', 'hidden or broken character'],
  ['Case no', 'a\u0000b', 'hidden or broken character'],
  ['Description', 'leak, ceiling', 'more cells than there are headings'],
  ['Description', '"leak\nB,drip', 'quotation mark'],
  ['Phone', '8.529123E+10', 'shortened this number'],
  ['Contact', '同上', 'Write the value out'],
  ['Phone', 'ask the guard', 'Enter a phone number'],
  ['Urgent', 'maybe', 'neither yes nor no'],
  ['Urgent', '!!', 'neither yes nor no'],
  ['Next visit', '2027-03-01', 'has no time'],
  ['Required items', '0x10', 'Enter a number'],
  ['Reference', 'x'.repeat(41), 'at most 40'],
])('%s %j gets an error that names the cause', async (heading, cell, cause) => {
  const { rows } = await preview(`Address,${heading}\nA,${cell}`, { defaultDueDate: '2027-03-01' });
  expect(rows).toMatchObject([{ line: 2, errors: [{ message: expect.stringContaining(cause) }] }]);
  expect(rows[0].case).toBeUndefined();
});

test.each([
  ['empty_file', 422, () => ' \n'],
  ['sheet_too_large', 413, () => Buffer.alloc(10 * 1024 * 1024 + 1, 'a')],
  ['too_many_rows', 413, () => `Address,Due\n${'A,\n'.repeat(20_001)}`],
  ['old_workbook', 415, () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['bad_workbook', 415, () => zipOf({ 'word/document.xml': '<document/>' })],
  ['bad_workbook', 415, async () => (await workbookOf({ Jobs: ROWS })).subarray(0, 900)],
])('a file is refused as %s', async (code, status, makeFile) => {
  expect(await sendList(firm.admin, await makeFile())).toMatchObject({ status, body: { code } });
});
