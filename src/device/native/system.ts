import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import type { SystemActions } from '../system';
import { openSettings } from './permissions';
import { share } from './share';

export const system: SystemActions = {
  openSettings: () => openSettings('application'),
  dial: number => Linking.openURL(`tel:${number}`),
  copyText: async text => Clipboard.setString(text),
  share,
  chooseFile: null,
};
