import type { ProxyOptions } from 'vite';

/** Puts the API at `/api` on the page's own origin, so that the server needs no CORS. */
export const apiProxy = (target: string): Record<string, ProxyOptions> => ({
  '^/api/': { target, rewrite: path => path.slice('/api'.length) },
});
