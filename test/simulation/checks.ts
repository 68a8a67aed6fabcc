import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { LOST_IN_RESTORE } from '../../src/redux/queue/entry';
import { bytesOfPhoto } from './siteSteps';

const casesOfUser = ({ workspace }, cases) =>
  cases.filter(record => record.assigneeId === workspace.actor.id);

/** Entries that neither show as failed nor stand behind one of their case that does. */
export const stillWaiting = ({ queue: { entries } }) =>
  entries.filter(
    ({ caseId }, index) =>
      !entries.slice(0, index + 1).some(each => each.refused && each.caseId === caseId),
  );

export function assertConverged({ name, phone }, cases) {
  const own = casesOfUser(phone, cases);
  const expected = Object.fromEntries(own.map(record => [record.id, record]));
  assert.deepEqual(phone.workspace.store.getState().cases, expected, `${name} has not converged`);
  for (const record of own) {
    if (phone.queue.entries.some(entry => entry.caseId === record.id)) continue;
    assert.deepEqual(phone.view(record.id), record, `${name} shows another version of a case`);
  }
}

/** True at every moment, synced or not. */
export function assertNothingOfEarlierUsers({ name, phone, isRunning }) {
  if (!isRunning || !phone.workspace) return;
  for (const stored of phone.storedUnder('saved')) {
    assert(
      stored.includes(phone.workspace.places.owner),
      `${name} holds an earlier user's ${stored}`,
    );
  }
}

export function assertNoCaseOfAnother({ name, phone }, cases) {
  const own = casesOfUser(phone, cases);
  const stored = phone.storedUnder('saved').join();
  for (const record of cases.filter(each => !own.includes(each))) {
    for (const part of [record.id, ...record.photos.map(photo => photo.objectKey)]) {
      assert(!stored.includes(part), `${name} holds ${part}, of another user's case`);
    }
  }
}

/** What Profile lists. A photo's entry counts only while its file is there to send again. */
export function visibleWork({ name, phone }) {
  const { entries, notSent, unreadable } = phone.queue;
  assert.deepEqual(unreadable, [], `${name} cannot read its own queue`);
  assert(!notSent.some(each => each.errorCode === LOST_IN_RESTORE), `${name} imagines a restore`);
  const hasFile = ({ id }) => phone.hardware.files.has(phone.workspace.places.unsentPhoto(id));
  return [...entries, ...notSent].filter(
    ({ op, payload }) => op !== 'addPhoto' || hasFile(payload),
  );
}

export function assertPhotosIntact(jpeg, cases) {
  for (const { id, sha256 } of cases.flatMap(record => record.photos)) {
    assert.equal(sha256, hash('sha256', bytesOfPhoto(jpeg, id)), `Photo ${id} arrived altered`);
  }
}
