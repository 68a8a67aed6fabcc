import { hash, randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { clientFor } from '../support/client';
import * as input from '../support/inputs';
import { factOfRecord } from './audit';

const MAX_ATTEMPTS = 200;
const RETRY_PAUSE_MS = 200;
const MAX_VISITS = 50;

const noise = { type: 'gaussian', mean: 128, sigma: 12 };
const scene = await sharp({ create: { width: 640, height: 480, channels: 3, noise } })
  .jpeg()
  .toBuffer();

/** Bytes after a JPEG's end are ignored, and give each photo a hash of its own. */
export const uniquePhoto = (padding = 0) =>
  Buffer.concat([scene, Buffer.from(randomUUID()), Buffer.alloc(padding)]);

const asReply = ({ cause }) => ({ status: cause?.code === 'ECONNREFUSED' ? 'down' : 'cut' });

/**
 * Writes as phones do: to any of the processes, and again under the same key until one answers.
 * `acknowledged` gathers what each success promises, in the words of `storedFacts`.
 */
export function createWorkload({ admin, server }, urls = [server.url]) {
  const acknowledged = [];
  /** How many requests ended in each status. */
  const replies = {};
  let isOver = false;
  onTestFinished(() => void (isOver = true));

  async function write(person, path, body, facts) {
    const key = input.withKey();
    for (let attempt = 0; attempt < MAX_ATTEMPTS && !isOver; attempt += 1) {
      const client = clientFor(urls[randomInt(urls.length)], person.accessToken);
      const reply = await client.post(path, body, key).catch(asReply);
      replies[reply.status] = (replies[reply.status] ?? 0) + 1;
      if (reply.status === 200) return acknowledged.push(...facts);
      if (reply.status < 500) throw new Error(`${path} was refused: ${reply.body.code}`);
      await sleep(RETRY_PAUSE_MS);
    }
    throw new Error(`${path} never succeeded`);
  }

  async function openCaseFor(technician, fields = {}) {
    const body = input.newCase({ assigneeId: technician.id, ...fields });
    const facts = ['history created', 'history assigned', `alert assigned ${technician.id}`];
    await write(
      admin,
      '/cases',
      body,
      facts.map(fact => `${body.id} ${fact}`),
    );
    return body.id;
  }

  const writeTo = (id, technician, route, body, facts) =>
    write(
      technician,
      `/cases/${id}/${route}`,
      body,
      facts.map(fact => `${id} ${fact}`),
    );

  async function addPhoto(id, technician) {
    const [meta, bytes] = [input.photoMeta(), uniquePhoto()];
    const facts = ['history photo_added', `photo ${meta.id} ${hash('sha256', bytes)}`];
    await writeTo(id, technician, 'photos', await input.photoForm(meta, bytes), facts);
  }

  async function visit(technician, pause = async () => {}) {
    const id = await openCaseFor(technician);
    const add = (route, record, ...facts) =>
      writeTo(id, technician, route, record, [factOfRecord(record), ...facts]);
    const noAccess = input.note({ kind: 'no_access' });
    for (const step of [
      () => add('notes', noAccess, 'history no_access', `alert no_access ${admin.id}`),
      () => add('checkins', input.checkIn(), 'history checked_in'),
      () => addPhoto(id, technician),
      () => add('items', input.inspectionDate(), 'history item_added'),
      () => add('items', input.reading({ readingValue: randomInt(100) }), 'history item_added'),
      () => addPhoto(id, technician),
      () => add('items', input.seepageLocation(), 'history item_added'),
      () =>
        writeTo(id, technician, 'submit', {}, ['history submitted', `alert submitted ${admin.id}`]),
    ]) {
      await pause();
      await step();
    }
    return id;
  }

  /** Keeps every technician visiting while `drill` runs, then lets each finish their visit. */
  async function during(technicians, drill) {
    let isDrilling = true;
    const keepVisiting = async technician => {
      for (let count = 0; count < MAX_VISITS && isDrilling; count += 1) {
        await visit(technician, () => sleep(randomInt(500)));
      }
    };
    const [result] = await Promise.all([
      drill().finally(() => (isDrilling = false)),
      ...technicians.map(keepVisiting),
    ]);
    return result;
  }

  const summary = () =>
    `${acknowledged.filter(fact => fact.includes(' photo ')).length} photos; replies ${JSON.stringify(replies)}`;

  return { acknowledged, replies, openCaseFor, addPhoto, visit, during, summary };
}
