import type { SecretName, SecretStore } from '../../device/storage';

export interface Tokens {
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, token: string): Promise<void>;
}

/** Each secret names its owner, so one user's work can never travel on another's token. */
export function tokensOf(secrets: SecretStore, owner: string): Tokens {
  const prefix = `${owner} `;
  const known = new Map<SecretName, string>();
  return {
    async get(name) {
      const stored = known.get(name) ?? (await secrets.get(name));
      if (!stored?.startsWith(prefix)) return null;
      if (!known.has(name)) known.set(name, stored);
      return stored.slice(prefix.length);
    },
    set(name, token) {
      known.set(name, prefix + token);
      return secrets.set(name, prefix + token);
    },
  };
}
