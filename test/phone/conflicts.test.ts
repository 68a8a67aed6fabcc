import { describe, expect, test } from 'vitest';
import { DAY, hongKongDate, MINUTE, toInstant } from '../../domain/dates';
import { ok } from '../support/client';
import { inspectionDate, reading } from '../support/inputs';
import { requestLost } from './network';
import { setScene } from './scene';

const YEAR = 365 * DAY;

describe('a wrong clock', () => {
  test('a year ahead does not beat a later edit from a correct one', async () => {
    const { phone, clock, time, tech, id, ...scene } = await setScene();
    scene.goOffline();
    clock.error = YEAR;
    const item = await scene.save('saveItem', reading({ readingValue: 28 }));
    await scene.reconnect();
    const edit = { ...item, readingValue: 31, updatedAt: toInstant(time.now()) };
    await ok(tech.post(`/cases/${id}/items`, edit));
    await scene.settle();
    expect(phone.view(id).items).toMatchObject([{ readingValue: 31 }]);
  });

  test.each([YEAR, -YEAR])(
    'off by %i ms is corrected, also after a restart offline',
    async error => {
      const { phone, clock, time, id, restart, goOffline, checkIn } = await setScene();
      clock.error = error;
      await restart();
      goOffline();
      await restart();
      const arrivedAt = toInstant(time.now());
      await checkIn();
      expect(phone.view(id).checkIns).toMatchObject([{ arrivedAt }]);
    },
  );

  test('a year behind does not lose to the version that it edits', async () => {
    const { network, clock, time, admin, id, ...scene } = await setScene();
    network.deal(requestLost, /photos/);
    await scene.takePhoto();
    const updatedAt = toInstant(time.now());
    await ok(admin.post(`/cases/${id}/findings`, { findings: 'From the office', updatedAt }));
    await scene.settle();
    clock.error = -YEAR;
    await scene.save('saveFindings', { findings: 'From the site' });
    expect((await scene.onServer()).findings).toBe('From the site');
  });
});

describe.each([
  ['edit', 'delete', []],
  ['delete', 'edit', [{ readingValue: 31 }]],
])('a later change wins: %s, then %s', (first, second, items) => {
  test.each([first, second])('with the %s made offline and arriving last', async offline => {
    const { phone, time, tech, id, save, ...scene } = await setScene();
    const { itemId } = await scene.doThreeThings();
    const [path, edited] = [`/cases/${id}/items`, reading({ id: itemId, readingValue: 31 })];
    scene.goOffline();
    for (const step of [first, second]) {
      const updatedAt = toInstant(time.now());
      if (step === offline) await save(step === 'edit' ? 'saveItem' : 'deleteItem', edited);
      else if (step === 'edit') await ok(tech.post(path, { ...edited, updatedAt }));
      else await ok(tech.delete(`${path}/${itemId}?updatedAt=${updatedAt}`));
      await time.pass(MINUTE);
    }
    await scene.reconnect();
    const photos = [{ itemId: items.length > 0 ? itemId : null }];
    expect(phone.view(id)).toMatchObject({ items, photos });
    expect(phone.view(id)).toEqual(await scene.onServer());
  });
});

test('changes saved together take effect in their order', async () => {
  const { phone, id, save, settle, onServer } = await setScene();
  const item = await save('saveItem', reading());
  await phone.workspace.work.save(phone.view(id), updatedAt =>
    ['deleteItem', 'saveItem'].map(op => ({ op, payload: { ...item, updatedAt } })),
  );
  await settle();
  expect((await onServer()).items).toHaveLength(1);
});

describe('a refused item with a photo linked to it', () => {
  async function queueFutureDate() {
    const scene = await setScene();
    scene.goOffline();
    scene.clock.error = YEAR;
    const item = inspectionDate({ inspectionDate: hongKongDate(scene.clock.now()) });
    await scene.save('saveItem', item);
    await scene.takePhoto({ itemId: item.id });
    return {
      ...scene,
      item,
      correct: () => scene.save('saveItem', inspectionDate({ id: item.id })),
    };
  }

  test.each([
    ['after', ['reconnect', 'correct']],
    ['before', ['correct', 'reconnect']],
  ])('gives way to a correction made %s the refusal', async (_, steps) => {
    const scene = await queueFutureDate();
    for (const step of steps) await scene[step]();
    expect(scene.phone.queue.entries).toEqual([]);
    expect((await scene.onServer()).photos).toMatchObject([{ itemId: scene.item.id }]);
  });

  test('can be discarded without losing the photo', async () => {
    const { phone, reconnect, settle, onServer } = await queueFutureDate();
    await reconnect();
    expect(phone.queue.entries).toMatchObject([{ refused: true }, { attempts: 0 }]);
    await phone.workspace.work.discard([phone.queue.entries[0].id]);
    await settle();
    expect(await onServer()).toMatchObject({ items: [], photos: [{ itemId: null }] });
  });
});
