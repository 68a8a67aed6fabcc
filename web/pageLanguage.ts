import type { Device } from '../src/device';
import { runtimeOf } from '../src/runtime';

/** Screen readers, and the browser's choice of Chinese font, go by the page's language. */
export function followAppLanguage(device: Device): void {
  const apply = (language: string) => (document.documentElement.lang = language);
  runtimeOf(device).then(
    ({ translations }) => {
      apply(translations.language);
      translations.on('languageChanged', apply);
    },
    // The app shows this failure itself.
    () => undefined,
  );
}
