import { createTranslations, languageFor, type Language } from '../../locales';
import type { CoreDevice } from '../device';
import { openAppStore } from '../redux/appStore';
import { createDisk } from '../redux/disk';
import { languageChosen } from '../redux/preferences/slice';
import { createAccount } from './account';

async function openRuntime(device: CoreDevice) {
  const disk = createDisk(device.storage);
  const store = await openAppStore(disk);
  const language = store.getState().preferences.language ?? languageFor(device.locale);
  const translations = createTranslations(language);
  const account = createAccount(device, disk, store, translations);
  await account.resume();

  return {
    store,
    translations,
    account,
    chooseLanguage(chosen: Language): void {
      store.dispatch(languageChosen(chosen));
      void store.flush();
      void translations.changeLanguage(chosen);
    },
  };
}

/** The app without its screens. */
export type Runtime = Awaited<ReturnType<typeof openRuntime>>;

const runtimes = new WeakMap<CoreDevice, Promise<Runtime>>();

/**
 * A device has one runtime, shared by its screens and its background task, because two would
 * overwrite each other's queue. It rejects if storage cannot be read; asking again tries again.
 */
export function runtimeOf(device: CoreDevice): Promise<Runtime> {
  const runtime = runtimes.get(device) ?? openRuntime(device);
  runtimes.set(device, runtime);
  runtime.catch(() => runtimes.delete(device));
  return runtime;
}

/** One round of sending, fetching and alerting, for when the system wakes the app. */
export async function syncInBackground(device: CoreDevice): Promise<void> {
  const workspace = (await runtimeOf(device)).account.workspace.get();
  await workspace?.refresh().finally(workspace.idle);
}
