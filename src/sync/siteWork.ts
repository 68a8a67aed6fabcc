import pLimit from 'p-limit';
import { v4 as newId } from 'uuid';
import { momentAfter, toInstant } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import { problemsByField } from '../../domain/problems';
import { siteChangeSchema, type SiteChange } from '../../domain/schemas/change';
import type { Case } from '../../domain/schemas/case';
import type { PhotoMeta } from '../../domain/schemas/photo';
import { localFailure } from '../api/failure';
import type { Picture } from '../device/camera';
import type { LocationResult } from '../device/location';
import { UNTRIED, type QueueEntry } from '../redux/queue/entry';
import { located, queued, removed, requeued, retried } from '../redux/queue/slice';
import { beforeDeadline, locationFields } from './checkInPosition';
import type { SyncContext } from './context';
import { discardEntries, dropObsolete, photoIdsOf, releasePhotos } from './removal';
import { applyEntry, type WorkingCasesSelector } from './replay';
import type { Sender } from './sender';

export type NewPhoto = Omit<PhotoMeta, 'updatedAt'> & { picture: Picture };

export type CaseRef = Pick<Case, 'id' | 'caseNo' | 'updatedAt'>;

/** Given the stamp for `updatedAt`, returns the changes to save together. */
type Compose = (updatedAt: string) => SiteChange[];

/** Every write of a technician's. Each resolves only once it is on disk, online or not. */
export function createSiteWork(context: SyncContext, sender: Sender, select: WorkingCasesSelector) {
  const { device, places, store, actor, now } = context;
  const queue = () => store.getState().queue;
  const inTurn = pLimit(1);

  function nextMoment(seen: CaseRef) {
    const earlier = [
      (store.getState().cases[seen.id] ?? seen).updatedAt,
      ...queue().entries.flatMap(entry => (entry.caseId === seen.id ? entry.queuedAt : [])),
    ];
    return momentAfter(earlier, now());
  }

  function entriesFor(seen: CaseRef, compose: Compose): QueueEntry[] {
    const record = select(store.getState()).get(seen.id)?.record;
    const moment = nextMoment(seen);
    const entries = compose(toInstant(moment)).map(({ op, payload }, index) => {
      // A millisecond apart, so that changes saved together take effect in their order.
      const queuedAt = toInstant(moment + index);
      const change = { op, payload: { ...payload, updatedAt: queuedAt } };
      const { data, error } = siteChangeSchema.safeParse(change);
      if (error) throw new Refusal('invalid_input', { fields: problemsByField(error) });
      return { ...UNTRIED, ...data, id: newId(), caseId: seen.id, caseNo: seen.caseNo, queuedAt };
    });
    // If the case left or closed under an open editor, the work still queues, to end in "Not sent".
    if (record && record.status !== 'closed') {
      entries.reduce((current, entry) => applyEntry(current, entry, actor), record);
    }
    return entries;
  }

  async function enqueue(seen: CaseRef, compose: Compose) {
    const entries = entriesFor(seen, compose);
    const ids = entries.map(entry => entry.id);
    const release = sender.hold(ids);
    store.dispatch(queued(entries));
    try {
      await store.saveQueue();
    } catch {
      store.dispatch(removed(ids));
      await store.flush();
      release();
      throw localFailure('not_saved');
    }
    await dropObsolete(context, entries);
    return { ids, release };
  }

  async function save(seen: CaseRef, compose: Compose): Promise<void> {
    (await inTurn(enqueue, seen, compose)).release();
  }

  /** The time is saved at once. The entry, but not the technician, then waits for the position. */
  async function checkIn(seen: CaseRef, location: LocationResult | Promise<LocationResult>) {
    const isKnown = 'status' in location;
    const payload = {
      id: newId(),
      arrivedAt: toInstant(now()),
      ...locationFields(device.clock, isKnown ? location : { status: 'unavailable' }),
    };
    const { ids, release } = await inTurn(enqueue, seen, () => [
      { op: 'checkIn' as const, payload },
    ]);
    if (isKnown) return release();

    void beforeDeadline(device.clock, location).then(result => {
      if (result)
        ids.forEach(id =>
          store.dispatch(located({ id, location: locationFields(device.clock, result) })),
        );
      void store.flush();
      release();
    });
  }

  async function addPhotos(seen: CaseRef, chosen: NewPhoto[]) {
    const waiting = photoIdsOf(queue().entries);
    const photos = chosen.filter(photo => !waiting.includes(photo.id));
    const changeFor = ({ picture: { width, height }, ...meta }: NewPhoto, updatedAt: string) => {
      const file = { objectKey: '', sha256: '', width, height, uploadState: 'pending' } as const;
      return { op: 'addPhoto', payload: { ...meta, file, updatedAt } } as const;
    };
    try {
      for (const { id, picture } of photos) {
        await device.files.adopt(picture.uri, places.unsentPhoto(id));
      }
      const compose: Compose = updatedAt => photos.map(photo => changeFor(photo, updatedAt));
      (await enqueue(seen, compose)).release();
    } catch (error) {
      const ids = photos.map(photo => photo.id);
      await releasePhotos(context, ids);
      throw error instanceof Refusal ? error : localFailure('not_saved');
    }
  }

  return {
    save,
    checkIn,
    addPhotos: (seen: CaseRef, photos: NewPhoto[]) => inTurn(addPhotos, seen, photos),
    async discard(ids: string[]): Promise<void> {
      const discarding = discardEntries(context, ids);
      sender.pump();
      await discarding;
    },
    retry(ids = queue().entries.flatMap(entry => (entry.refused ? entry.id : []))): void {
      store.dispatch(retried(ids));
      sender.sendNow();
    },
    sendAgain(ids: string[]): void {
      const cases = queue().notSent.flatMap(each => (ids.includes(each.id) ? each.caseId : []));
      // What was refused for want of this work can now follow it.
      const beside = queue().entries.filter(entry => cases.includes(entry.caseId));
      store.dispatch(retried(beside.map(entry => entry.id)));
      store.dispatch(requeued(ids));
      void store.flush();
      sender.sendNow();
    },
    /** Resolves once every save that has begun has ended. */
    settled: () => inTurn(() => undefined),
  };
}
