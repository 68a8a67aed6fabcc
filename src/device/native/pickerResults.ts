import type { ImagePickerResponse } from 'react-native-image-picker';
import type { PickResult, Picture } from '../camera';

/** The picker's own sizes and types are not used: they ignore rotation, and call HEIC a JPEG. */
export async function picturesFrom(
  { didCancel, errorCode, assets = [] }: ImagePickerResponse,
  prepare: (uri: string) => Promise<Picture>,
): Promise<PickResult> {
  if (errorCode) return { status: errorCode === 'permission' ? 'denied' : 'failed' };
  if (didCancel || assets.length === 0) return { status: 'cancelled' };

  const pictures: Picture[] = [];
  // One at a time, because a decoded photo can take 200 MB.
  for (const { uri } of assets) {
    const picture = uri && (await prepare(uri).catch(() => undefined));
    if (picture) pictures.push(picture);
  }
  return { status: 'picked', pictures, unreadable: assets.length - pictures.length };
}
