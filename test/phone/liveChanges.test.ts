import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/dates';
import { CASES_PER_DOWNLOAD, RECENT_CLOSED_CASES } from '../../domain/schemas/sync';
import { getCases } from '../../src/api/cases/requests';
import { KEPT_OFFLINE, STALE_ON } from '../../src/api/queryCache';
import { ok } from '../support/client';
import { caseIn } from '../support/firm';
import { note } from '../support/inputs';
import { arrives, foreignPage } from './network';
import { setScene } from './scene';

const isOnline = phone => phone.workspace.store.getState().activity.isOnline;

test('a cold start with no signal holds every open case with its thumbnails', async () => {
  const { phone, admin, tech, goOffline, reconnect, restart } = await setScene();
  const cases = [];
  goOffline();
  while (cases.length <= CASES_PER_DOWNLOAD) cases.push(await caseIn('in_progress', admin, tech));
  await reconnect();
  goOffline();
  await restart();
  expect(isOnline(phone)).toBe(false);
  for (const record of cases) {
    const [photo] = record.photos;
    expect(phone.view(record.id)).toEqual(record);
    expect(Buffer.from(await phone.look(photo, 'thumb'))).toEqual(
      await ok(tech.get(`/photos/${photo.objectKey}?size=thumb`)),
    );
  }
});

test('only the latest closed cases stay on the phone', async () => {
  const { phone, id, addCase } = await setScene('closed');
  for (let count = 1; count < RECENT_CLOSED_CASES; count += 1) await addCase('closed');
  expect(phone.view(id)).toBeDefined();
  await addCase('closed');
  expect(phone.view(id)).toBeUndefined();
});

test('an administrator with no signal sees what was last loaded', async () => {
  const { phone, time, admin, id, ...scene } = await setScene();
  const queryKey = [STALE_ON.change, 'cases'];
  await scene.signIn(admin);
  const { queries, http, download } = phone.workspace;
  await time.until(
    queries.fetchQuery({ queryKey, queryFn: () => getCases(http), ...KEPT_OFFLINE }),
  );
  await time.until(download.open(id));
  await scene.settle();
  scene.goOffline();
  await scene.restart();
  expect(phone.workspace.queries.getQueryData(queryKey).cases).toMatchObject([{ id }]);
  expect(phone.view(id)).toEqual(await scene.onServer());
});

test.each(['tech', 'admin'])(
  'an idle app makes two requests a minute, yet shows a change within a second (%s)',
  async who => {
    const scene = await setScene('in_progress');
    const { phone, network, time, admin, id } = scene;
    await scene.signIn(scene[who]);
    phone.workspace.download.watch(id);
    await time.pass(MINUTE);
    network.requests.length = 0;
    await time.pass(10 * MINUTE);
    expect(network.requests.length / 10).toBeCloseTo(2, 0);

    await ok(admin.post(`/cases/${id}/notes`, note()));
    await scene.settle();
    expect(phone.view(id).notes).toHaveLength(1);
  },
);

test('an app in the background makes no requests', async () => {
  const { phone, network, time } = await setScene();
  phone.foreground.set(false);
  await time.pass(10 * MINUTE);
  expect(network.requests).toEqual([]);
});

test('one changed case downloads that case alone', async () => {
  const { network, admin, id, addCase, settle } = await setScene('in_progress');
  await addCase('in_progress');
  network.requests.length = 0;
  await ok(admin.post(`/cases/${id}/notes`, note()));
  await settle();
  expect(network.requests).toMatchObject([
    { line: 'POST /sync/cases', body: { ids: [id] } },
    { line: 'GET /sync' },
  ]);
});

test('behind a portal the app is offline, until the server answers again', async () => {
  const { phone, network, time } = await setScene();
  network.deal(foreignPage(200));
  await time.pass(MINUTE);
  expect(isOnline(phone)).toBe(false);
  network.deal(arrives);
  await time.pass(MINUTE);
  expect(isOnline(phone)).toBe(true);
});
