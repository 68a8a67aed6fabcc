import sharp from 'sharp';
import { Refusal } from '../../domain/errors';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '../../domain/schemas/photo';

// At a fifth of a photo's size or less, sharp has the JPEG decoder do most of the shrinking.
export const THUMBNAIL = { longEdge: 400, quality: 70 };

const MAX_PIXELS = 120_000_000;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END = Buffer.from([0xff, 0xd9]);
const [START_OF_SCAN, PADDING] = [0xda, 0xff];

// Each picture is read once, so libvips' cache would only hold memory.
sharp.cache(false);
// Several pictures are worked on at once, so more threads for each would only add memory.
sharp.concurrency(1);

export interface CheckedPhoto {
  bytes: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

const decode = (bytes: Buffer) => sharp(bytes, { failOn: 'warning', limitInputPixels: MAX_PIXELS });

const within = (longEdge: number) =>
  ({ width: longEdge, height: longEdge, fit: 'inside', withoutEnlargement: true }) as const;

const thumbnailOf = (photo: Buffer) =>
  decode(photo)
    .resize({ ...within(THUMBNAIL.longEdge), kernel: 'linear' })
    .jpeg({ quality: THUMBNAIL.quality, optimiseCoding: false })
    .toBuffer();

async function normalise(upload: Buffer) {
  const { exif, width, height } = await decode(upload).metadata();
  if (!exif && Math.max(width, height) <= PHOTO_LONG_EDGE) return { bytes: upload, width, height };
  const { data, info } = await decode(upload)
    .autoOrient()
    .resize(within(PHOTO_LONG_EDGE))
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

/** Steps over the headers, whose EXIF preview has an end marker of its own. */
function hasEndMarker(jpeg: Buffer) {
  let at = 2;
  while (jpeg[at + 1] !== START_OF_SCAN) {
    at += jpeg[at + 1] === PADDING ? 1 : 2 + jpeg.readUInt16BE(at + 2);
  }
  return jpeg.includes(JPEG_END, at);
}

/** Making the thumbnail decodes the file, which is what catches a damaged one. */
export async function checkPhoto(upload: Buffer): Promise<CheckedPhoto> {
  // Keeps other formats away from their decoders altogether.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) throw new Refusal('bad_photo');
  try {
    // A decoder that shrinks can leave the last few rows unread.
    if (!hasEndMarker(upload)) throw new Error('Cut short');
    const photo = await normalise(upload);
    return { ...photo, thumbnail: await thumbnailOf(photo.bytes) };
  } catch {
    throw new Refusal('bad_photo');
  }
}
