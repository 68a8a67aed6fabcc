import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { POLL_HOLD } from '../../domain/schemas/sync';
import { clientFor, ok } from '../support/client';
import { readCase } from '../support/firm';

export const factOfRecord = ({ id, readingValue }) => `record ${id} ${readingValue ?? ''}`;

async function factOfPhoto(admin, { id, objectKey, sha256 }) {
  const bytes = await ok(admin.get(`/photos/${objectKey}`));
  await ok(admin.get(`/photos/${objectKey}?size=thumb`));
  expect(hash('sha256', bytes)).toBe(sha256);
  return `photo ${id} ${sha256}`;
}

async function factsOfCase(admin, id) {
  const { history, checkIns, items, notes, photos } = await readCase(admin, id);
  const facts = [
    ...history.map(line => `history ${line.action}`),
    ...[...checkIns, ...items, ...notes].map(factOfRecord),
  ];
  for (const photo of photos) facts.push(await factOfPhoto(admin, photo));
  return facts.map(fact => `${id} ${fact}`);
}

/** One line for each record, photo, history line and alert. It opens every case and every file. */
export async function storedFacts({ admin, db }) {
  const alerts = await db.selectFrom('notifications').selectAll().execute();
  const facts = alerts.map(({ caseId, kind, userId }) => `${caseId} alert ${kind} ${userId}`);
  for (let cursor = ''; cursor !== null;) {
    const { cases, nextCursor } = await ok(admin.get(`/cases?limit=20&cursor=${cursor}`));
    facts.push(...(await Promise.all(cases.map(({ id }) => factsOfCase(admin, id)))).flat());
    cursor = nextCursor;
  }
  return facts;
}

/** The facts that `others` lacks, or holds fewer times. */
export function notAmong(facts, others) {
  const left = new Map();
  for (const fact of others) left.set(fact, (left.get(fact) ?? 0) + 1);
  return facts.filter(fact => left.set(fact, (left.get(fact) ?? 0) - 1).get(fact) < 0);
}

export async function expectStoredAsAcknowledged(rig, { acknowledged }) {
  const stored = await storedFacts(rig);
  expect({
    lost: notAmong(acknowledged, stored),
    doubledOrUnasked: notAmong(stored, acknowledged),
  }).toEqual({ lost: [], doubledOrUnasked: [] });
}

/** Gives the milliseconds from sending a change to the answer of a poll that waited at `url`. */
export async function expectPollToWake(url, technician, change) {
  const phone = clientFor(url, technician.accessToken);
  const { token } = await ok(phone.get('/sync'));
  const poll = ok(phone.get(`/sync?since=${token}`));
  // Long enough for the poll to be waiting, and for a listener that was cut to be back.
  await sleep(2000);
  const sentAt = performance.now();
  const [state] = await Promise.all([poll, change()]);
  const waited = Math.round(performance.now() - sentAt);
  expect(state.token).not.toBe(token);
  expect(waited).toBeLessThan(POLL_HOLD / 3);
  return waited;
}
