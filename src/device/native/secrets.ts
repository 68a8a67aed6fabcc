import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretName, SecretStore } from '../storage';

// An iOS write deletes and then adds, so renewing one token must not touch the other's entry.
const entryFor = (name: SecretName) => ({ service: `hk.tidemark.token.${name}` });

export const secrets: SecretStore = {
  async get(name) {
    const found = await getGenericPassword(entryFor(name));
    return found ? found.password : null;
  },
  async set(name, value) {
    const stored = await setGenericPassword(name, value, {
      ...entryFor(name),
      // A background fetch has to read it on a locked phone, with nobody there to ask.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error(`The Keychain refused the ${name} token`);
  },
  remove: async name => void (await resetGenericPassword(entryFor(name))),
};
