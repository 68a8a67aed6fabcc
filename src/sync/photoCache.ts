import pLimit from 'p-limit';
import { by } from '../../domain/order';
import type { Photo } from '../../domain/schemas/photo';
import { localFailure } from '../api/failure';
import { getPhoto } from '../api/photos/requests';
import type { StoredFile } from '../device/files';
import type { SyncContext } from './context';

const MAX_CACHE_BYTES = 300 * 1024 * 1024;
const THUMBNAILS_AT_ONCE = 3;

export type PhotoSize = 'thumb' | 'full';

const nameOf = (objectKey: string, size: PhotoSize) => `${size}-${encodeURIComponent(objectKey)}`;

/** Downloaded photos, in a size-capped folder. Unsent photos live elsewhere and are never evicted. */
export function createPhotoCache({ device, places, store, http }: SyncContext) {
  const { files, clock } = device;
  const pathOf = (name: string) => `${places.photoFolder}/${name}`;
  const downloads = new Map<string, Promise<void>>();
  // Its own lane, so that an opened photo never waits behind a grid of thumbnails.
  const lanes = { thumb: pLimit(THUMBNAILS_AT_ONCE), full: pLimit(2) };
  let listing: Promise<Map<string, StoredFile>> | undefined;

  function index() {
    listing ??= files.list(places.photoFolder).then(
      found => new Map(found.map(file => [file.name, file])),
      () => {
        listing = undefined;
        return new Map();
      },
    );
    return listing;
  }

  async function record(name: string, size: number) {
    const held = await index();
    held.set(name, { name, size, modifiedAt: clock.now() });
    let total = 0;
    for (const file of held.values()) total += file.size;
    if (total <= MAX_CACHE_BYTES) return;
    // Thumbnails go last: they are what shows offline.
    const order = by<StoredFile>(
      file => Number(file.name.startsWith('thumb')),
      file => file.modifiedAt,
    );
    for (const file of [...held.values()].sort(order)) {
      if (total <= MAX_CACHE_BYTES) break;
      if (file.name === name) continue;
      held.delete(file.name);
      total -= file.size;
      await files.remove(pathOf(file.name));
    }
  }

  async function ensure(objectKey: string, size: PhotoSize) {
    const name = nameOf(objectKey, size);
    if (!(await index()).has(name) && !downloads.has(name)) {
      const download = lanes[size](async () => {
        const bytes = await getPhoto(http, objectKey, size);
        await files
          .write(pathOf(name), bytes)
          .catch(() => Promise.reject(localFailure('not_saved')));
        await record(name, bytes.length);
      });
      downloads.set(
        name,
        download.finally(() => downloads.delete(name)),
      );
    }
    await downloads.get(name);
    return pathOf(name);
  }

  async function heldPath(objectKey: string, size: PhotoSize) {
    const name = nameOf(objectKey, size);
    return (await index()).has(name) ? pathOf(name) : undefined;
  }

  return {
    ensure,
    heldPath,

    /** Removes the photos that were deleted, or whose case has left. */
    async removeUnused(): Promise<void> {
      const held = await index();
      const unused = new Set(held.keys());
      for (const { objectKey } of Object.values(store.getState().cases).flatMap(
        each => each.photos,
      )) {
        unused.delete(nameOf(objectKey, 'thumb'));
        unused.delete(nameOf(objectKey, 'full'));
      }
      const remove = (name: string) => files.remove(pathOf(name)).then(() => held.delete(name));
      await Promise.allSettled([...unused].map(remove));
    },

    /** Without a connection, the other size of the same photo will do. */
    async uriOf(photo: Pick<Photo, 'id' | 'objectKey'>, size: PhotoSize): Promise<string> {
      if (!photo.objectKey) return files.uriOf(places.unsentPhoto(photo.id));
      const path = await ensure(photo.objectKey, size).catch(async (error: unknown) => {
        const other = await heldPath(photo.objectKey, size === 'full' ? 'thumb' : 'full');
        return other ?? Promise.reject(error);
      });
      return files.uriOf(path);
    },

    /** Keeps a photo that has just been uploaded, so that it need not come back down. */
    async keepUploaded(photoId: string, objectKey: string): Promise<void> {
      const name = nameOf(objectKey, 'full');
      await files.copy(places.unsentPhoto(photoId), pathOf(name));
      await record(name, (await files.sizeOf(pathOf(name))) ?? 0);
    },
  };
}

export type PhotoCache = ReturnType<typeof createPhotoCache>;
