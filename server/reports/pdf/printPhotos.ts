import sharp from 'sharp';
import type { PhotoStore } from '../../photos/photoStore';
import type { NumberedPhoto } from '../photoIndex';
import { workOnPhoto } from '../photoWork';

export interface PrintedPhoto extends NumberedPhoto {
  jpeg: Promise<Buffer>;
}

/** Leaves room for text and fonts in the 10 MB that mail servers commonly accept. */
const BYTES_FOR_ALL_PHOTOS = 9_000_000;

/** About 280 dots an inch at half the page's width. */
const BEST = { longEdge: 960, quality: 70 };
const STEPS = [BEST, { longEdge: 840, quality: 55 }, { longEdge: 600, quality: 45 }];

export const shrinkForPrint = (original: Buffer, { longEdge, quality } = BEST): Promise<Buffer> =>
  sharp(original)
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();

/**
 * Rough plaster compresses badly. Such a photo may use what the others left of their shares,
 * and gives up quality only when that runs out.
 */
export function shrinkerFor(bytesEach: number): (original: Buffer) => Promise<Buffer> {
  let spare = 0;
  let firstStep = 0;
  return async original => {
    let step = firstStep;
    let jpeg = await shrinkForPrint(original, STEPS[step]);
    while (jpeg.length > bytesEach + spare && step < STEPS.length - 1) {
      step += 1;
      jpeg = await shrinkForPrint(original, STEPS[step]);
    }
    spare += bytesEach - jpeg.length;
    // While room is short, the next photo starts where this one ended and is shrunk only once.
    firstStep = spare > bytesEach ? 0 : step;
    return jpeg;
  };
}

/** Starts on every photo at once, so that the text is set while they shrink. */
export function shrinkPhotos(
  store: PhotoStore,
  photos: NumberedPhoto[],
  signal: AbortSignal,
): PrintedPhoto[] {
  const shrink = shrinkerFor(BYTES_FOR_ALL_PHOTOS / photos.length);
  return photos.map(photo => {
    const jpeg = workOnPhoto(store, photo.objectKey, signal, shrink);
    // A failure is reported when a page needs the photo. Unheard until then, it would end the process.
    jpeg.catch(() => undefined);
    return { ...photo, jpeg };
  });
}
