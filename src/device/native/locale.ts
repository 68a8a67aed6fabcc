import { I18nManager, Platform, Settings } from 'react-native';

const preferredOnIos = () => (Settings.get('AppleLanguages') as string[] | undefined)?.[0];

export const locale: string =
  (Platform.OS === 'ios' ? preferredOnIos() : I18nManager.getConstants().localeIdentifier) ?? 'en';
