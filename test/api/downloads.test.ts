import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { MAX_OPEN_DOWNLOADS } from '../../server/reports/downloads';
import { ok } from '../support/client';
import { openCase, readCase } from '../support/firm';
import { photoForm } from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();
const eventually = check => vi.waitFor(check, { timeout: 30_000, interval: 10 });

let restoreStore = () => {};
afterEach(() => restoreStore());

async function caseWithPhotos(count) {
  const { id } = await openCase(firm.admin, { assigneeId: firm.tech.id });
  for (let made = 0; made < count; made += 1) {
    await ok(firm.tech.post(`/cases/${id}/photos`, await photoForm()));
  }
  return readCase(firm.tech, id);
}

/** Makes the photo store keep its readers waiting until `release`. */
function holdStore() {
  const store = firm.server.services.photoStore;
  const read = store.get;
  const held = { asked: [] };
  const released = new Promise(resolve => (held.release = resolve));
  store.get = key => {
    held.asked.push(key);
    return released.then(() => read(key));
  };
  restoreStore = () => {
    held.release();
    store.get = read;
  };
  return held;
}

/** `response` is the server's side. `hangUp` resolves once the server has noticed. */
async function startDownload(path) {
  const arrival = once(firm.server.app.server, 'request');
  const headers = { authorization: `Bearer ${firm.tech.accessToken}` };
  const request = get(firm.server.url + path, { headers, agent: false }).on('error', () => {});
  const [, response] = await arrival;
  const closed = once(response, 'close');
  return { response, hangUp: () => request.destroy() && closed };
}

describe.each([
  ['report.pdf', 'application/pdf', '檢查報告.pdf'],
  ['photos.zip', 'application/zip', '相片.zip'],
])('%s', (file, type, chineseName) => {
  test('is for those who may read the case', async () => {
    const { admin, tech, other, nobody } = firm;
    const { id } = await caseWithPhotos(0);
    const path = `/cases/${id}/${file}`;
    const statuses = () =>
      Promise.all([admin, tech, other, nobody].map(async each => (await each.get(path)).status));
    expect(await statuses()).toEqual([200, 200, 404, 401]);
    const unknown = await other.get(`/cases/${randomUUID()}/${file}`);
    expect((await other.get(path)).body).toEqual(unknown.body);

    await ok(admin.post(`/cases/${id}/assign`, { assigneeId: other.id }));
    expect(await statuses()).toEqual([200, 404, 200, 401]);
  });

  test('is named after the case, in a language that we have', async () => {
    const { id, caseNo } = await caseWithPhotos(0);
    const { headers } = await firm.tech.get(`/cases/${id}/${file}?lang=zh-HK`);
    expect(headers.get('content-type')).toBe(type);
    expect(decodeURI(headers.get('content-disposition'))).toContain(`''${caseNo} ${chineseName}`);
    expect((await firm.tech.get(`/cases/${id}/${file}?lang=fr`)).status).toBe(400);
  });

  test('reads no more photos once the client hangs up', async () => {
    const [large, small] = [await caseWithPhotos(10), await caseWithPhotos(1)];
    const store = holdStore();
    const { hangUp } = await startDownload(`/cases/${large.id}/${file}`);
    await eventually(() => expect(store.asked).not.toEqual([]));
    await hangUp();
    const alreadyAsked = [...store.asked];
    store.release();

    // Photos are read in order, so this one comes after any that the first download still wanted.
    await ok(firm.tech.get(`/cases/${small.id}/report.pdf`));
    expect(store.asked).toEqual([...alreadyAsked, small.photos[0].objectKey]);
    expect(alreadyAsked.length).toBeLessThan(10);
  });
});

test('one download too many is refused, and hanging up makes room', async () => {
  const path = `/cases/${(await caseWithPhotos(1)).id}/report.pdf`;
  const store = holdStore();
  const downloads = [];
  while (downloads.length <= MAX_OPEN_DOWNLOADS) downloads.push(await startDownload(path));
  await eventually(() => {
    const answered = downloads.filter(({ response }) => response.headersSent);
    expect(answered.map(({ response }) => response.statusCode)).toEqual([429]);
  });

  await Promise.all(downloads.map(({ hangUp }) => hangUp()));
  store.release();
  expect((await firm.tech.get(path)).status).toBe(200);
});

test('a photo that cannot be read fails the download rather than being left out', async () => {
  const { id, photos } = await caseWithPhotos(3);
  await firm.server.services.photoStore.remove(photos[1].objectKey);
  const report = await firm.tech.get(`/cases/${id}/report.pdf`);
  expect([report.status, report.body.code]).toEqual([503, 'unavailable']);
  expect(report.headers.has('content-disposition')).toBe(false);
  await expect(firm.tech.get(`/cases/${id}/photos.zip`)).rejects.toThrow();
});
