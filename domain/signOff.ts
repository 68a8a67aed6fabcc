import { contentOf } from './items';
import type { Size } from './marks';
import type { Case } from './schemas/case';
import type { Strokes } from './schemas/signOff';

type SignedRecord = Pick<Case, 'siteAddress' | 'findings' | 'recommendations' | 'items' | 'photos'>;

// FNV-1a. It notices a change; it is not proof against a forger.
function checksum(text: string) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return `${(hash >>> 0).toString(16)}-${text.length}`;
}

/**
 * Identifies what the occupant signed for, whatever the order in which it reached the server.
 * Stored sign-offs hold this value, so its recipe is a stored format.
 */
export function digestOfRecord(record: SignedRecord): string {
  const items = record.items.map(item => JSON.stringify(contentOf(item)));
  const photos = record.photos.map(({ id, caption, itemId, annotations }) =>
    JSON.stringify([id, caption, itemId, annotations.map(mark => Object.entries(mark).sort())]),
  );
  const { siteAddress, findings, recommendations } = record;
  return checksum(
    JSON.stringify([siteAddress, findings, recommendations, items.sort(), photos.sort()]),
  );
}

export const hasChangedSinceSignOff = (record: SignedRecord & Pick<Case, 'signOff'>): boolean =>
  record.signOff !== null && record.signOff.recordDigest !== digestOfRecord(record);

/** SVG path data. Each stroke repeats its first point, so that a single touch leaves a dot. */
export const signaturePath = (strokes: Strokes, { width, height }: Size): string =>
  strokes
    .map(stroke => stroke.map(([x, y]) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`))
    .map(points => `M${points[0]}L${points.join('L')}`)
    .join('');
