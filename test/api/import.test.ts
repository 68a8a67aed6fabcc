import { describe, expect, test } from 'vitest';
import { ok } from '../support/client';
import { openCase, readCase } from '../support/firm';
import { stamp, withKey } from '../support/inputs';
import { importList, outcomesOf, previewList, sendList, workbookOf } from '../support/spreadsheets';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

const DUE = '2099-03-01';
const casesAt = async q => (await ok(firm.admin.get(`/cases?${new URLSearchParams({ q })}`))).cases;
const outcomes = async (file, options?) => outcomesOf(await previewList(firm.admin, file, options));

test.each([
  ['POST', '/cases/import'],
  ['GET', '/cases/import/template'],
  ['GET', '/cases/export'],
])('%s %s is for administrators', async (method, path) => {
  const replies = await Promise.all([firm.nobody, firm.tech].map(who => who.send(method, path)));
  expect(replies.map(reply => reply.status)).toEqual([401, 403]);
});

test.each([
  ['dryRun', 200],
  ['dryRun=1', 200],
  ['dryRun=true', 200],
  ['dryRun=perhaps', 400],
  ['dryrun', 400],
])('?%s writes nothing', async (query, status) => {
  const reply = await sendList(firm.admin, `Address,Due\nDry Lane,${DUE}`, { query });
  expect(reply.status).toBe(status);
  if (status === 200) expect(reply.body).toMatchObject({ ready: 1, created: 0, skipped: 0 });
  expect(await casesAt('Dry Lane')).toEqual([]);
});

test('a long list makes cases numbered in its order, each with history and one alert', async () => {
  const { admin, tech } = firm;
  const rows = Array.from({ length: 300 }, (_, at) => `${at} Long Street,${DUE},${tech.email}`);
  expect(await importList(admin, ['Address,Due,Technician', ...rows])).toMatchObject({
    created: 300,
  });

  const { cases, counts } = await ok(tech.get('/cases?limit=3'));
  expect(counts.assigned).toBe(300);
  expect(cases.map(row => row.siteAddress)).toEqual([0, 1, 2].map(at => `${at} Long Street`));
  expect((await readCase(tech, cases[0].id)).history).toMatchObject([
    { action: 'created', actorId: admin.id },
    { action: 'assigned' },
  ]);
  expect((await ok(tech.get('/notifications'))).unread).toBe(300);
});

test('a row with errors stops the import, unless the user leaves it out', async () => {
  const list = ['Address,Due', `1 Error Road,${DUE}`, '', '2 Error Road,soon'];
  const { rows } = await previewList(firm.admin, list, { headers: { 'accept-language': 'zh-HK' } });
  expect(rows[1]).toEqual({
    line: 4,
    cells: { siteAddress: '2 Error Road', dueDate: 'soon' },
    errors: [
      { field: 'dueDate', message: '到期日：「soon」不是日期，請寫成 2027-03-01 或 1/3/2027' },
    ],
  });

  const headers = withKey();
  expect((await sendList(firm.admin, list, { headers })).body.code).toBe('rows_have_errors');
  expect(await casesAt('Error Road')).toEqual([]);
  const reply = await importList(firm.admin, list, { headers, leaveOutErrors: true });
  expect(reply).toMatchObject({ created: 1, invalid: 1, skipped: 0 });
  expect(await casesAt('Error Road')).toMatchObject([
    { siteAddress: '1 Error Road', status: 'draft' },
  ]);
});

describe('the user’s choices', () => {
  test('correct the columns, and give a due date only to rows that have none', async () => {
    const list = ['Flat,Building,Tel,Deadline', '12A,Oak House,91234567,', `3B,Elm House,,${DUE}`];
    expect(await previewList(firm.admin, list)).toMatchObject({
      columns: [
        { letter: 'A', heading: 'Flat', sample: '12A', field: null },
        ...[null, 'contactPhone', 'dueDate'].map(field => ({ field })),
      ],
      notices: [{ code: 'no_address_column' }, { code: 'no_due_date' }],
      invalid: 2,
    });
    const { rows } = await previewList(firm.admin, list, {
      columns: { 0: 'siteAddress', 1: 'siteAddress', 2: null },
      defaultDueDate: '2099-06-30',
    });
    expect(rows.map(row => row.case)).toMatchObject([
      { siteAddress: '12A Oak House', contactPhone: '', dueDate: '2099-06-30' },
      { siteAddress: '3B Elm House', dueDate: DUE },
    ]);
  });

  test('name the columns of rows pasted without headings, losing none', async () => {
    const list = [`Flat A, Oak House\t${DUE}\t`, `Flat B, Elm House\t${DUE}\t緊急`];
    const columns = { 0: 'siteAddress', 1: 'dueDate', 2: 'urgent' };
    expect(await outcomes(list, { columns })).toEqual(['ready', 'ready']);
    expect(await outcomes(list, { columns, headingLine: 1 })).toEqual(['ready']);
  });

  test('pick a sheet', async () => {
    const sheetFor = site => [
      ['Address', 'Due'],
      [site, DUE],
    ];
    const file = await workbookOf({ March: sheetFor('Oak'), 四月: sheetFor('Elm'), May: [[]] });
    const read = sheet => previewList(firm.admin, file, { sheet });
    expect((await read()).rows).toMatchObject([{ case: { siteAddress: 'Oak' } }]);
    expect((await read('四月')).rows).toMatchObject([{ case: { siteAddress: 'Elm' } }]);
    expect((await read('May')).notices[0].code).toBe('no_rows');
    expect((await sendList(firm.admin, file, { sheet: 'June' })).body.fields).toHaveProperty(
      'sheet',
    );
  });
});

test('an assignee is one active technician, by name or e-mail', async () => {
  const chan = await firm.hire('technician', {
    name: '陳大文 Chan Tai-man',
    email: 'chan@firm.test',
  });
  const [twin] = await Promise.all([1, 2].map(() => firm.hire('technician', { name: 'Ah Keung' })));
  await firm.hire('technician', { name: 'Gone Lee', active: false });
  const expected = [
    ['CHAN TAI MAN,', chan.id],
    ['陳大文,chan@another-firm.test', chan.id],
    ['Chan@Firm.test,', chan.id],
    [`Ah Keung,${twin.email}`, twin.id],
    ['TBC,', null],
    ['Ah Keung,', expect.stringContaining('More than one')],
    ['Gone Lee,', expect.stringContaining('not an active technician')],
    [`${firm.admin.email},`, expect.stringContaining('not an active technician')],
    ['Chan,chan@firm.test', expect.stringContaining('No member of staff')],
    [`陳大文,${twin.email}`, expect.stringContaining('different people')],
  ];
  const { rows } = await previewList(firm.admin, [
    'Address,Due,Assignee,Assignee e-mail',
    ...expected.map(([cells], at) => `Site ${at},${DUE},${cells}`),
  ]);
  expect(rows.map(row => row.errors[0]?.message ?? row.case.assigneeId)).toEqual(
    expected.map(([, result]) => result),
  );
});

describe('skips', () => {
  test('a known reference or case number, naming the case', async () => {
    const { caseNo } = await openCase(firm.admin, { reference: 'WS/24-17' });
    const reply = await previewList(firm.admin, [
      'Case no,Ref,Address,Due',
      `${caseNo.toLowerCase()},,Oak,${DUE}`,
      ',ｗｓ/24-17,Elm,not a date',
      ...['WS/241-7,Ash', 'ws/241-7,Fir', 'N/A,Yew', 'N/A,Box'].map(cells => `,${cells},${DUE}`),
    ]);
    expect(outcomesOf(reply).join(' ')).toBe(
      'known_case_no known_reference ready repeated ready ready',
    );
    expect(reply.rows[1].skip.message).toBe(`Case ${caseNo} already has this reference`);
  });

  test('a row that matches a whole case, but not a repeat job at its address', async () => {
    const fields = { siteAddress: 'Flat 1 12/F Twin Court', dueDate: DUE, description: 'Leak' };
    await openCase(firm.admin, { ...fields, assigneeId: firm.tech.id });
    const list = [
      'Address,Due,Description',
      `FLAT １  12/F Twin Court,${DUE},leak`,
      'Flat 1 12/F Twin Court,2099-09-01,Leak',
      `Flat 1 12/F Twin Court,${DUE},Window`,
      `Flat 11 2/F Twin Court,${DUE},Leak`,
      `Flat 11 2/F Twin Court,${DUE},Leak`,
    ];
    expect(await outcomes(list)).toEqual(['known_row', 'ready', 'ready', 'ready', 'repeated']);
  });

  test('a list that was imported before, even after its cases were edited', async () => {
    const list = ['Case no,Address,Due', `,1 Again Path,${DUE}`, `J-88,2 Again Path,${DUE}`];
    await importList(firm.admin, list);
    const cases = await casesAt('Again Path');
    expect(cases.map(row => row.reference)).toEqual(['', 'J-88']);
    const edit = { siteAddress: 'Moved', dueDate: '2099-05-05', updatedAt: stamp() };
    for (const { id } of cases) await ok(firm.admin.patch(`/cases/${id}`, edit));
    expect(await importList(firm.admin, list)).toMatchObject({ created: 0, skipped: 2 });
  });

  test('no row for sharing its 1, 2, 3 with an earlier list', async () => {
    const listAt = site => ['編號,地址,到期日', `1,${site}一座,${DUE}`, `2,${site}二座,${DUE}`];
    await importList(firm.admin, listAt('太古城'));
    expect(await outcomes(listAt('美孚'))).toEqual(['ready', 'ready']);
  });

  test.each([
    ['closed', ['Closed', 'DONE.', 'Done 3/1', 'Cancelled', '已完成', '完成 Done', '結案']],
    ['ready', ['Open', 'Not done', 'Complete by Friday', '未完成', '完成一半', '']],
  ])('by status: %s for %j', async (outcome, statuses) => {
    const rows = statuses.map((status, at) => `Site ${at},${DUE},${status}`);
    const reply = await previewList(firm.admin, ['Address,Due,Status', ...rows]);
    expect(outcomesOf(reply)).toEqual(statuses.map(() => outcome));
    expect(reply.notices.some(({ code }) => code === 'closed_rows')).toBe(outcome === 'closed');
  });
});

describe('confirming twice', () => {
  const listAt = site => ['Address,Due', ...[1, 2, 3].map(number => `${number} ${site},${DUE}`)];

  test('with one key gives the first reply again, and the key serves no other list', async () => {
    const headers = withKey();
    const confirm = () => importList(firm.admin, listAt('Key Row'), { headers });
    await previewList(firm.admin, listAt('Key Row'), { headers });
    const [first, second] = await Promise.all([confirm(), confirm()]);
    expect(first.created).toBe(3);
    expect(second).toEqual(first);
    expect(await casesAt('Key Row')).toHaveLength(3);
    expect((await sendList(firm.admin, listAt('Other'), { headers })).body.code).toBe('key_reused');
  });

  test('at once, from several administrators, makes each case once', async () => {
    const admins = await Promise.all([1, 2, 3, 4].map(() => firm.hire('admin')));
    const replies = await Promise.all(
      admins.map(admin => importList(admin, listAt('Race Course'))),
    );
    expect(replies.map(reply => reply.created).sort()).toEqual([0, 0, 0, 3]);
    expect(await casesAt('Race Course')).toHaveLength(3);
  });
});
