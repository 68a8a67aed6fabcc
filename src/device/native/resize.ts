import ImageResizer from '@bam.tech/react-native-image-resizer';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '../../../domain/schemas/photo';
import { SAVED_FOLDER } from '../../sync/places';
import type { Picture } from '../camera';
import { files, makeFolder } from './files';

// Not the resizer's cache folder, which outlives a sign-out and may be emptied during marking.
const FOLDER = `${SAVED_FOLDER}/resized`;

// The resizer already turns a picture upright by its EXIF data, which it then leaves out.
const EXTRA_ROTATION = 0;
const KEEPS_EXIF = false;

let leftoversRemoved: Promise<void> | undefined;

export async function resize(originalUri: string): Promise<Picture> {
  await (leftoversRemoved ??= files.remove(FOLDER).catch(() => undefined));
  const { uri, width, height } = await ImageResizer.createResizedImage(
    originalUri,
    PHOTO_LONG_EDGE,
    PHOTO_LONG_EDGE,
    'JPEG',
    PHOTO_JPEG_QUALITY * 100,
    EXTRA_ROTATION,
    await makeFolder(FOLDER),
    KEEPS_EXIF,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, width, height };
}
