const ADDRESS = /^(https?:\/\/)?([a-z\d.-]+(?::\d+)?)((?:\/[\w.~-]+)*?)(?:\/office)?\/*$/i;

/** The server's address from what a person typed or pasted, or null if it will not do. */
export function readServerAddress(typed: string, allowsPlainHttp: boolean): string | null {
  const [, scheme = 'https://', host, path] = ADDRESS.exec(typed.normalize('NFKC').trim()) ?? [];
  const origin = `${scheme}${host}`.toLowerCase();
  return host && (allowsPlainHttp || origin.startsWith('https:')) ? origin + path : null;
}
