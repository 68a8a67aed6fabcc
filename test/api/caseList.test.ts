import { expect, test } from 'vitest';
import { inListOrder, IS_IN_VIEW, tallyStatuses } from '../../domain/caseList';
import { hongKongMoment, toInstant } from '../../domain/dates';
import { CASE_STATUSES } from '../../domain/schemas/case';
import { CASE_VIEWS, SEARCH_COUNT_LIMIT } from '../../domain/schemas/caseFilter';
import { caseListReplySchema, caseReplySchema } from '../../domain/schemas/replies';
import { caseDownloadReplySchema } from '../../domain/schemas/sync';
import { mergeOpenCounts } from '../../server/cases/openCounts';
import { ok } from '../support/client';
import { caseIn, openCase } from '../support/firm';
import { dayFromToday, stamp } from '../support/inputs';
import { importList } from '../support/spreadsheets';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

const list = (query, as = firm.admin) => ok(as.get(`/cases?${new URLSearchParams(query)}`));
const idsOf = rows => rows.map(row => row.id);

async function everyPage(query) {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await list({ assigneeId: firm.tech.id, limit: 2, ...query, cursor });
    expect('counts' in page).toBe(cursor === '');
    rows.push(...page.cases);
    cursor = page.nextCursor;
  }
  return rows;
}

test('pages, order, counts and views agree with the rules that the phone uses', async () => {
  const today = '2026-03-10';
  firm.server.setTime(hongKongMoment(today));
  const variants = [
    { dueDate: '2026-03-09' },
    { dueDate: today },
    { dueDate: '2026-03-11', nextVisitAt: toInstant(hongKongMoment('2026-03-11')) },
    { dueDate: '2026-03-12', urgent: true, nextVisitAt: toInstant(hongKongMoment(today)) },
  ];
  const all = await Promise.all(
    CASE_STATUSES.flatMap(status =>
      variants.map(fields => caseIn(status, firm.admin, firm.tech, fields)),
    ),
  );
  const assigned = all.filter(record => record.assigneeId).sort(inListOrder);

  for (const q of ['', 'harbour', 'b']) {
    expect(idsOf(await everyPage({ q }))).toEqual(idsOf(assigned));
    for (const view of CASE_VIEWS) {
      const expected = assigned.filter(record => IS_IN_VIEW[view](record, today));
      expect([view, idsOf(await everyPage({ q, view }))]).toEqual([view, idsOf(expected)]);
    }
    expect(await list({ q, status: 'returned' }, firm.tech)).toMatchObject({
      cases: variants.map(() => ({ status: 'returned' })),
      counts: { draft: 0, assigned: 4, in_progress: 4, submitted: 4, returned: 4, closed: 4 },
      flagged: { overdue: 3, urgent: 4 },
    });
    expect(Object.keys(await list({ q, counts: false }))).toEqual(['cases', 'nextCursor']);
  }
});

test('the firm’s kept counts equal a count of its cases, through every kind of change', async () => {
  const { admin, tech, server } = firm;
  const { db } = server.services;
  async function expectTrueCounts() {
    const rows = await everyPage({ assigneeId: '', limit: 200 });
    expect(await list({ limit: 1 })).toMatchObject({
      counts: tallyStatuses(rows),
      flagged: {
        overdue: rows.filter(row => IS_IN_VIEW.overdue(row, dayFromToday(0))).length,
        urgent: rows.filter(row => row.urgent && row.status !== 'closed').length,
      },
    });
  }

  const records = await Promise.all(
    CASE_STATUSES.map(status => caseIn(status, admin, tech, { urgent: true })),
  );
  await importList(admin, ['Address,Due,Urgent', 'One Road,2020-03-01,Y', 'Two Road,2020-03-01,Y']);
  await expectTrueCounts();

  const [draft, assigned, started] = records.map(({ id }) => `/cases/${id}`);
  await Promise.all([
    ok(admin.patch(draft, { urgent: false, updatedAt: stamp() })),
    ok(admin.patch(assigned, { dueDate: dayFromToday(-3), updatedAt: stamp() })),
    ok(admin.post(`${started}/cancel`, { reason: 'Called off' })),
    mergeOpenCounts(db),
    mergeOpenCounts(db),
  ]);
  await expectTrueCounts();

  const timesListed = db
    .selectFrom('open_counts')
    .select(({ fn }) => fn.countAll().as('times'))
    .distinct()
    .groupBy(['status', 'urgent', 'dueDate']);
  await expect
    .poll(() => mergeOpenCounts(db).then(() => timesListed.execute()), { timeout: 30_000 })
    .toEqual([{ times: 1 }]);
  await expectTrueCounts();
});

test('closed cases can be listed newest first', async () => {
  const closed = [];
  for (const urgent of [true, false, true]) {
    closed.unshift(await caseIn('closed', firm.admin, firm.tech, { urgent }));
  }
  expect(idsOf(await everyPage({ sort: 'last_closed' }))).toEqual(idsOf(closed));
});

test('search finds a case however its words are typed, and has no wildcards', async () => {
  const record = await openCase(firm.admin, {
    assigneeId: firm.tech.id,
    siteAddress: '九龍茘枝角道３８號啓德邨𨋢口 SHA TIN',
    reference: 'WS/24-17',
    contactName: 'Mrs O’Neil',
    contactPhone: '9123 4567',
  });
  const finds = async (q, as) => idsOf((await list({ q }, as)).cases).includes(record.id);
  const found = [
    ...['荔枝角道38號', '啟德村', '𨋢口', '德', 'shatin', 'tin 38 sha', 'ws2417', "o'neil"],
    ...['91234567', '+852 9123-4567', '９１２３', record.caseNo.toLowerCase(), ' '],
  ];
  for (const as of [firm.admin, firm.tech]) {
    for (const q of found) expect([q, await finds(q, as)]).toEqual([q, true]);
    for (const q of ['%', '_', 's%n', 'sh_tin', '\\', '荔枝角道39號', "'; --"]) {
      expect([q, await finds(q, as)]).toEqual([q, false]);
    }
  }
  await ok(firm.admin.patch(`/cases/${record.id}`, { siteAddress: '太古城', updatedAt: stamp() }));
  expect([await finds('太古'), await finds('shatin')]).toEqual([true, false]);
});

test('every run of characters in an address finds its case', async () => {
  const characters = Array.from('𨋢口ßé9ｶＢ座tin');
  const { id } = await openCase(firm.admin, { siteAddress: characters.join('') });
  for (const start of characters.keys()) {
    for (let end = start + 1; end <= characters.length; end += 1) {
      const q = characters.slice(start, end).join('');
      expect(idsOf((await list({ q, limit: 200 })).cases), q).toContain(id);
    }
  }
});

test('a search stops counting closed cases at its limit, and still pages through them all', async () => {
  const { admin, tech, server } = firm;
  const addresses = Array.from({ length: SEARCH_COUNT_LIMIT + 25 }, (_, at) => `${at} 眾安街`);
  const lines = addresses.map(address => `${address},2099-03-01,${tech.email}`);
  await importList(admin, ['Address,Due,Technician', ...lines]);
  const [closed, open] = [addresses.slice(0, -5), addresses.slice(-5)];
  await server.services.db
    .updateTable('cases')
    .set({ status: 'closed', closedAt: stamp() })
    .where('siteAddress', 'in', closed)
    .execute();

  const found = async query =>
    (await everyPage({ q: '眾安', limit: 200, ...query })).map(row => row.siteAddress);
  expect(await found({})).toEqual([...open, ...closed]);
  expect(await found({ sort: 'last_closed' })).toEqual(closed.toReversed());
  expect(await found({ status: 'assigned' })).toEqual(open);
  expect((await list({ q: '眾安' })).counts).toMatchObject({
    assigned: 5,
    closed: SEARCH_COUNT_LIMIT + 1,
  });
  expect((await list({ q: '眾安' }, firm.other)).cases).toEqual([]);
});

test('replies that the database writes hold their schemas’ fields and no others', async () => {
  const { admin, tech } = firm;
  const written = await caseIn('returned', admin, tech);
  const replies = [
    [caseListReplySchema, await list({}, tech)],
    [caseReplySchema, await ok(tech.get(`/cases/${written.id}`))],
    [caseDownloadReplySchema, await ok(tech.post('/sync/cases', { ids: [written.id] }))],
  ];
  for (const [schema, reply] of replies) {
    expect(reply).toStrictEqual(schema.parse(reply));
    expect(written).toMatchObject(reply.case ?? reply.cases[0]);
  }
});

test.each(['limit=201', 'limit=0', 'cursor=nonsense', 'cursor=WzFd', 'status=lost'])(
  '%s is refused by name',
  async query => {
    const { status, body } = await firm.admin.get(`/cases?${query}`);
    expect(status).toBe(400);
    expect(Object.keys(body.fields)[0]).toContain(query.split('=')[0]);
  },
);
