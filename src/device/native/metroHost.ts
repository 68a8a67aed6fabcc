const API_PORT = 3000;

/** The API on the computer that served a debug build its code, by the name that has just worked. */
export function apiBesideMetro(bundleUrl: string): string | null {
  const host = /^https?:\/\/(\[[^\]]+\]|[^/:]+)/.exec(bundleUrl)?.[1];
  return host ? `http://${host}:${API_PORT}` : null;
}
