import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../domain/dates';
import { digestOfRecord, hasChangedSinceSignOff } from '../../domain/signOff';
import { ok } from '../support/client';
import { caseIn, readCase } from '../support/firm';
import * as input from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();
const { stamp, withKey } = input;

async function workOn(status = 'assigned') {
  const record = await caseIn(status, firm.admin, firm.tech);
  const path = `/cases/${record.id}`;
  const post = (route, body, headers?) => firm.tech.post(`${path}/${route}`, body, headers);
  return { record, path, post, save: async (...call) => (await ok(post(...call))).case };
}

describe('check-ins', () => {
  const fix = { locationStatus: 'recorded', lat: 22.3, lng: 114.17 };

  test.each([
    [{ accuracyM: 100, fixAgeS: 120 }, false],
    [{ accuracyM: 101, fixAgeS: 0 }, true],
    [{ accuracyM: 5, fixAgeS: 121 }, true],
  ])('a fix of %o sent three hours later has lowAccuracy %s', async (quality, lowAccuracy) => {
    const arrivedAt = stamp(-3 * HOUR);
    const { save } = await workOn();
    const { checkIns } = await save('checkins', input.checkIn({ ...fix, ...quality, arrivedAt }));
    expect(checkIns).toMatchObject([{ ...fix, arrivedAt, lowAccuracy, userId: firm.tech.id }]);
    expect(checkIns[0].receivedAt > arrivedAt).toBe(true);
  });

  test('each is kept, and one without a location keeps no position', async () => {
    const { save, post } = await workOn();
    const noLatitude = await post('checkins', input.checkIn({ ...fix, lat: undefined }));
    expect(noLatitude.body.fields).toEqual({ lat: 'This is required' });
    await save('checkins', input.checkIn({ ...fix, arrivedAt: stamp(-HOUR) }));
    const { checkIns } = await save(
      'checkins',
      input.checkIn({ ...fix, locationStatus: 'denied' }),
    );
    expect(checkIns).toMatchObject([fix, { locationStatus: 'denied', lat: null, lng: null }]);
  });
});

describe('items', () => {
  test.each([
    [input.reading({ readingLabel: '𨋢'.repeat(40), readingValue: -9999 }), undefined],
    [input.reading({ readingValue: 99999, readingUnit: 'M\u2126' }), undefined],
    [input.reading({ readingLabel: '𨋢'.repeat(41) }), ['readingLabel']],
    [input.reading({ readingValue: 99999.01 }), ['readingValue']],
    [input.reading({ readingValue: '28' }), ['readingValue']],
    [input.reading({ note: 'a\u0000b' }), ['note']],
    [input.reading({ kind: 'guess' }), ['kind']],
    [input.seepageLocation({ seepageLocation: 'x'.repeat(120) }), undefined],
    [input.seepageLocation({ seepageLocation: 'x'.repeat(121) }), ['seepageLocation']],
    [input.seepageLocation({ seepageLocation: '\ud800' }), ['seepageLocation']],
  ])('limits, row %#', async (item, badFields) => {
    const { status, body } = await (await workOn()).post('items', item);
    expect([status, body.fields && Object.keys(body.fields)]).toEqual([
      badFields ? 400 : 200,
      badFields,
    ]);
  });

  test('"today" for an inspection date turns at midnight in Hong Kong', async () => {
    const { post } = await workOn();
    const item = input.inspectionDate({ inspectionDate: '2026-03-02' });
    firm.server.setTime('2026-03-01T15:59:59Z');
    expect((await post('items', item)).body.fields).toHaveProperty('inspectionDate');
    firm.server.setTime('2026-03-01T16:00:00Z');
    expect((await post('items', item)).status).toBe(200);
  });

  test('a phone a year ahead does not win for ever, and history keeps its value', async () => {
    const { save } = await workOn();
    const item = input.reading({ readingValue: 28, updatedAt: stamp(365 * DAY) });
    const [{ recordedAt }] = (await save('items', item)).items;
    const record = await save('items', { ...item, readingValue: 31, updatedAt: stamp() });
    expect(record.items).toMatchObject([{ readingValue: 31, recordedAt }]);
    expect(record.history.at(-1).detail.previousItem.readingValue).toBe(28);
  });

  test.each([
    [-2000, -1000, false],
    [-1000, -1000, false],
    [-1000, -2000, true],
  ])(
    'an edit at %i and a delete at %i agree in either order',
    async (editAt, deleteAt, survives) => {
      const base = Date.now();
      const at = offset => new Date(base + offset).toISOString();
      for (const editFirst of [true, false]) {
        const { record, path, post, save } = await workOn();
        const item = input.reading({ updatedAt: at(-9000) });
        await save('items', item);
        await save('photos', await input.photoForm(input.photoMeta({ itemId: item.id })));
        const steps = [
          () => post('items', { ...item, readingValue: 31, updatedAt: at(editAt) }),
          () => firm.tech.delete(`${path}/items/${item.id}?updatedAt=${at(deleteAt)}`),
        ];
        for (const step of editFirst ? steps : steps.reverse()) await ok(step());
        expect(await readCase(firm.tech, record.id)).toMatchObject({
          items: survives ? [{ readingValue: 31, recordedAt: at(-9000) }] : [],
          photos: [{ itemId: survives ? item.id : null }],
          progress: survives ? 33 : 0,
        });
      }
    },
  );
});

test('a sign-off notices a later change, but not signed work that arrives after it', async () => {
  const { record, path, save } = await workOn('in_progress');
  const late = input.reading();
  const recordDigest = digestOfRecord({ ...record, items: [...record.items, late] });
  await save('signoff', input.signOff({ recordDigest }));
  await save('items', late);
  expect(hasChangedSinceSignOff(await readCase(firm.admin, record.id))).toBe(false);
  await ok(firm.admin.post(`${path}/findings`, { findings: 'Cracked pipe', updatedAt: stamp() }));
  expect(hasChangedSinceSignOff(await readCase(firm.admin, record.id))).toBe(true);
});

describe('receipts', () => {
  const WRITES = [
    ['checkins', input.checkIn],
    ['items', input.reading],
    ['photos', input.photoForm],
    ['notes', () => input.note({ kind: 'no_access' })],
    ['findings', () => ({ findings: 'Cracked pipe', updatedAt: stamp() })],
    ['signoff', input.signOff],
    ['submit', () => ({})],
  ];

  test.each(WRITES)('%s takes effect once, even after reassignment', async (route, makeBody) => {
    const { record, path, post } = await workOn('in_progress');
    const request = [route, await makeBody(), withKey()];
    const replies = await Promise.all([1, 2, 3].map(() => ok(post(...request))));
    for (const reply of replies) {
      expect(reply.case.history).toHaveLength(record.history.length + 1);
    }
    const { notifications } = await ok(firm.admin.get('/notifications'));
    expect(notifications).toHaveLength(['notes', 'submit'].includes(route) ? 1 : 0);

    await ok(firm.admin.post(`${path}/assign`, { assigneeId: firm.other.id }));
    expect(await ok(post(...request))).not.toHaveProperty('case');
  });

  test('a replay does not undo a later edit or reopen a returned case', async () => {
    const { path, save } = await workOn('in_progress');
    const [first, key] = [input.reading({ updatedAt: stamp(DAY) }), withKey()];
    await save('items', first, key);
    await save('items', { ...first, readingValue: 31 }, withKey());
    await save('submit', {});
    const returned = (await ok(firm.admin.post(`${path}/return`, { comment: 'Redo' }))).case;
    expect(await save('items', first, key)).toEqual(returned);
    expect(returned.items.filter(item => item.id === first.id)).toMatchObject([
      { readingValue: 31 },
    ]);
  });

  test('a refusal leaves no receipt, and a key cannot stand for another write', async () => {
    const { post, save } = await workOn();
    const key = withKey();
    expect((await post('submit', {}, key)).status).toBe(409);
    expect((await save('items', input.reading(), key)).items).toHaveLength(1);
    expect((await post('items', input.reading(), key)).body.code).toBe('key_reused');
  });
});
