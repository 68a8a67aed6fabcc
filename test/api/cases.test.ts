import { describe, expect, test } from 'vitest';
import { CASE_STATUSES } from '../../domain/schemas/case';
import { ok } from '../support/client';
import { caseIn, openCase, readCase } from '../support/firm';
import * as input from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();
const { stamp } = input;

const ACTIONS = {
  checkIn: ({ id }) => firm.tech.post(`/cases/${id}/checkins`, input.checkIn()),
  item: ({ id }) => firm.tech.post(`/cases/${id}/items`, input.reading()),
  photo: async ({ id }) => firm.tech.post(`/cases/${id}/photos`, await input.photoForm()),
  submit: ({ id }) => firm.tech.post(`/cases/${id}/submit`, {}),
  edit: ({ id }) => firm.admin.patch(`/cases/${id}`, { urgent: true, updatedAt: stamp() }),
  note: ({ id }) => firm.admin.post(`/cases/${id}/notes`, input.note()),
  assign: ({ id }) => firm.admin.post(`/cases/${id}/assign`, { assigneeId: firm.other.id }),
  return: ({ id }, comment = 'Redo') => firm.admin.post(`/cases/${id}/return`, { comment }),
  close: ({ id, rev }) => firm.admin.post(`/cases/${id}/close`, { rev }),
  cancel: ({ id }) => firm.admin.post(`/cases/${id}/cancel`, { reason: 'Called off' }),
};

// From: draft, assigned, in progress, submitted, returned, closed.
const RESULTS = {
  checkIn: 'not_found in_progress in_progress submitted in_progress case_closed',
  item: 'not_found assigned in_progress submitted in_progress case_closed',
  photo: 'not_found assigned in_progress submitted in_progress case_closed',
  submit: 'not_found submit_incomplete submitted wrong_status change_needed case_closed',
  edit: 'draft assigned in_progress submitted returned case_closed',
  note: 'draft assigned in_progress submitted returned case_closed',
  assign: 'assigned assigned in_progress submitted returned case_closed',
  return: 'wrong_status wrong_status wrong_status returned wrong_status case_closed',
  close: 'wrong_status wrong_status wrong_status closed wrong_status case_closed',
  cancel: 'closed closed closed closed closed case_closed',
};

describe('status changes', () => {
  test.each(Object.keys(ACTIONS))('%s, from every status', async action => {
    const results = CASE_STATUSES.map(async status => {
      const { body } = await ACTIONS[action](await caseIn(status, firm.admin, firm.tech));
      return body.case?.status ?? body.code;
    });
    expect((await Promise.all(results)).join(' ')).toBe(RESULTS[action]);
  });

  test('a blocked Submit lists what is missing', async () => {
    const record = await caseIn('assigned', firm.admin, firm.tech);
    await ok(ACTIONS.checkIn(record));
    expect(await ACTIONS.submit(record)).toMatchObject({
      status: 409,
      body: { missing: ['photo', 'inspection_date', 'seepage_location'] },
    });
  });

  test('un-assigning is refused', async () => {
    const { id } = await caseIn('assigned', firm.admin, firm.tech);
    const replies = await Promise.all([
      firm.admin.post(`/cases/${id}/assign`, { assigneeId: null }),
      firm.admin.patch(`/cases/${id}`, { assigneeId: null, urgent: true, updatedAt: stamp() }),
    ]);
    expect(replies.map(reply => reply.body.code)).toEqual(['unassign_refused', 'unassign_refused']);
    expect((await readCase(firm.admin, id)).urgent).toBe(false);
  });

  test('a return needs a comment, an unchanged save reopens, and history keeps each', async () => {
    const record = await caseIn('submitted', firm.admin, firm.tech);
    expect((await ACTIONS.return(record, '  ')).body.fields).toHaveProperty('comment');
    for (const comment of ['First', 'Second']) {
      expect((await ok(ACTIONS.return(record, comment))).case.returnComment).toBe(comment);
      expect((await ACTIONS.submit(record)).body.message).toBe(
        'Make a change before submitting again',
      );
      await ok(firm.tech.post(`/cases/${record.id}/items`, record.items[0]));
      await ok(ACTIONS.submit(record));
    }
    const { history } = await readCase(firm.tech, record.id);
    expect(history.filter(entry => entry.action === 'returned')).toMatchObject([
      { actorName: firm.admin.name, detail: { text: 'First' } },
      { detail: { text: 'Second' } },
    ]);
  });

  test('late work is noted, and stops a Close that did not see it', async () => {
    const reviewed = await caseIn('submitted', firm.admin, firm.tech);
    const moved = (await ok(ACTIONS.item(reviewed))).case;
    expect(moved.history.at(-1).detail.late).toBe(true);
    expect((await ACTIONS.close(reviewed)).body.code).toBe('case_changed');
    expect((await ok(ACTIONS.close(moved))).case.status).toBe('closed');
  });
});

describe('case numbers', () => {
  test('50 parallel creates leave no gap or repeat, and a refused one takes no number', async () => {
    firm.server.setTime('2031-06-01T00:00:00Z');
    const admin = await firm.hire('admin');
    await admin.post('/cases', input.newCase({ assigneeId: admin.id }));
    const created = await Promise.all(Array.from({ length: 50 }, () => openCase(admin)));
    expect(created.map(record => record.caseNo).sort()).toEqual(
      created.map((_, index) => `C-2031-${String(index + 1).padStart(4, '0')}`),
    );
  });

  test('the year turns at midnight in Hong Kong, and case 10,000 keeps its digits', async () => {
    const { db } = firm.server.services;
    await db.insertInto('case_counters').values({ year: 2032, last: 9998 }).execute();
    firm.server.setTime('2032-12-31T15:59:59Z');
    const admin = await firm.hire('admin');
    const assigneeId = firm.tech.id;
    await openCase(admin, { assigneeId });
    await openCase(admin, { assigneeId });
    firm.server.setTime('2032-12-31T16:00:00Z');
    await openCase(admin, { assigneeId });
    const { cases } = await ok(admin.get(`/cases?assigneeId=${assigneeId}`));
    expect(cases.map(row => row.caseNo)).toEqual(['C-2032-9999', 'C-2032-10000', 'C-2033-0001']);
  });
});

describe('editing', () => {
  test('two administrators edit different fields during a check-in, and all survive', async () => {
    const second = await firm.hire('admin');
    const record = await openCase(firm.admin, { assigneeId: firm.tech.id, requiredItems: 5 });
    const path = `/cases/${record.id}`;
    await Promise.all([
      ok(ACTIONS.checkIn(record)),
      ok(firm.admin.patch(path, { urgent: true, updatedAt: stamp() })),
      ok(second.patch(path, { contactName: 'Mr Ho', updatedAt: stamp(-60_000) })),
    ]);
    expect(await readCase(firm.admin, record.id)).toMatchObject({
      status: 'in_progress',
      urgent: true,
      contactName: 'Mr Ho',
      requiredItems: 5,
    });
  });

  test('the later edit of one field wins, and history keeps the other', async () => {
    const path = `/cases/${(await openCase(firm.admin)).id}`;
    await ok(firm.admin.patch(path, { description: 'Later', updatedAt: stamp() }));
    const reply = await ok(
      firm.admin.patch(path, { description: 'Older', updatedAt: stamp(-9000) }),
    );
    expect(reply.case.description).toBe('Later');
    expect(reply.case.history.at(-1).detail.overwritten).toEqual({ description: 'Older' });
  });

  test('sending a new case again, changed or not, makes one case', async () => {
    const form = input.newCase({ assigneeId: firm.tech.id });
    const [first, twin] = await Promise.all([1, 2].map(() => ok(firm.admin.post('/cases', form))));
    expect(twin).toEqual(first);
    const changed = { ...form, urgent: true, assigneeId: firm.other.id, updatedAt: stamp() };
    expect((await ok(firm.admin.post('/cases', changed))).case).toMatchObject({
      caseNo: first.case.caseNo,
      urgent: true,
      assigneeId: firm.other.id,
    });
    expect((await ok(firm.admin.post('/cases', form))).case.assigneeId).toBe(firm.other.id);
  });

  test('changing the required count recomputes progress', async () => {
    const { id, progress } = await caseIn('in_progress', firm.admin, firm.tech);
    expect(progress).toBe(67);
    const edit = { requiredItems: 16, updatedAt: stamp() };
    expect((await ok(firm.admin.patch(`/cases/${id}`, edit))).case.progress).toBe(13);
  });

  test('bad input names each field, in the caller’s language', async () => {
    const bad = { siteAddress: ' ', dueDate: '2027-02-30', contactPhone: 'x', requiredItems: 0 };
    expect(await firm.admin.post('/cases', input.newCase(bad))).toMatchObject({
      status: 400,
      body: {
        fields: {
          siteAddress: 'This is required',
          dueDate: 'Enter a real date',
          contactPhone: 'Enter a phone number, such as 9123 4567',
          requiredItems: 'Enter 1 or more',
        },
      },
    });
    const inChinese = await firm.admin.post('/cases', bad, { 'accept-language': 'zh-HK' });
    expect(inChinese.body.fields.siteAddress).toBe('此欄必須填寫');
  });
});
