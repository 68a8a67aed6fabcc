import sharp from 'sharp';
import { Refusal } from '../../domain/errors';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '../../domain/schemas/photo';

// At a fifth of a photo's size or less, sharp has the JPEG decoder do most of the shrinking.
export const THUMBNAIL = { longEdge: 400, quality: 70 };

const MAX_PIXELS = 120_000_000;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// Each picture is read once, so libvips' cache would only hold memory.
sharp.cache(false);

export interface CheckedPhoto {
  bytes: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

const decode = (bytes: Buffer) => sharp(bytes, { failOn: 'warning', limitInputPixels: MAX_PIXELS });

const shrink = (bytes: Buffer, longEdge: number, quality: number) =>
  decode(bytes)
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });

async function normalise(upload: Buffer) {
  const { exif, width, height } = await decode(upload).metadata();
  if (!exif && Math.max(width, height) <= PHOTO_LONG_EDGE) return { bytes: upload, width, height };
  const { data, info } = await shrink(upload, PHOTO_LONG_EDGE, PHOTO_JPEG_QUALITY * 100);
  return { bytes: data, width: info.width, height: info.height };
}

/** Making the thumbnail decodes the whole file, which is what catches a truncated one. */
export async function checkPhoto(upload: Buffer): Promise<CheckedPhoto> {
  // Keeps other formats away from their decoders altogether.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) throw new Refusal('bad_photo');
  try {
    const photo = await normalise(upload);
    return {
      ...photo,
      thumbnail: (await shrink(photo.bytes, THUMBNAIL.longEdge, THUMBNAIL.quality)).data,
    };
  } catch {
    throw new Refusal('bad_photo');
  }
}
