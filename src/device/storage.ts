export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  /** Null means that the key is absent. A read that fails rejects. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type SecretName = 'access' | 'refresh';

export interface SecretStore {
  /** Null means that there is none. A rejection means "try later", as on a locked phone. */
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
