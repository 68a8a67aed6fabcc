import type { Device } from '../src/device';
import { runtimeOf, type Runtime } from '../src/runtime';

function follow({ translations, account }: Runtime) {
  // Screen readers, and the browser's choice of Chinese font, go by the page's language.
  const setLanguage = (language: string) => (document.documentElement.lang = language);
  setLanguage(translations.language);
  translations.on('languageChanged', setLanguage);

  // The next user starts at their case list, not at the last user's screen and search.
  account.workspace.subscribe(() => {
    if (!account.workspace.get()) history.replaceState(null, '', import.meta.env.BASE_URL);
  });
}

/** Keeps the page around the app in step with it. The app itself reports a failure to start. */
export const followApp = (device: Device): void =>
  void runtimeOf(device).then(follow, () => undefined);
