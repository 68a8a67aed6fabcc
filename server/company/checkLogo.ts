import sharp from 'sharp';
import { Refusal } from '../../domain/errors';

const LOGO_BOX = { width: 720, height: 360 };
const MAX_PIXELS = 25_000_000;

// JPEG, PNG and WebP, by their first bytes in hex.
const KNOWN_START = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

/** The logo as it prints: a small PNG on white, which a PDF can hold without decoding it. */
export async function checkLogo(upload: Buffer): Promise<Buffer> {
  // Keeps other formats, SVG above all, away from their decoders altogether.
  if (!KNOWN_START.test(upload.toString('hex', 0, 12))) throw new Refusal('unsupported_type');
  try {
    return await sharp(upload, { failOn: 'error', limitInputPixels: MAX_PIXELS })
      .autoOrient()
      .resize({ ...LOGO_BOX, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .png()
      .toBuffer();
  } catch {
    throw new Refusal('unsupported_type');
  }
}
