import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { Camera } from '../camera';
import { discardTemporary } from './files';
import { askFor } from './permissions';
import { picturesFrom } from './pickerResults';
import { resize } from './resize';

// The picker's copy is large, and still says where it was taken.
const prepare = (uri: string) => resize(uri).finally(() => discardTemporary(uri));

export const camera: Camera = {
  async pick(source, limit) {
    if (source === 'library') {
      // The system's picker needs no permission. To it, a limit of 0 means any number.
      const selectionLimit = Math.max(1, limit);
      return picturesFrom(
        await launchImageLibrary({ mediaType: 'photo', selectionLimit }),
        prepare,
      );
    }
    const access = await askFor('camera');
    if (access !== 'allowed') return { status: access === 'denied' ? 'denied' : 'failed' };
    const response = await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
    return picturesFrom(response, prepare);
  },
};
