import { build, preview } from 'vite';
import { browserConfig, buildSettings } from '../scripts/browserConfig';
import { apiProxy } from './apiProxy';

const configFor = (outDir: string) => ({
  ...browserConfig('dev', 'production'),
  build: buildSettings(outDir),
});

/** The dev entry as a production build, for browser tests and benchmarks. */
export const buildDevSite = async (outDir: string): Promise<void> =>
  void (await build(configFor(outDir)));

export async function serveDevSite(outDir: string, apiUrl: string) {
  const site = await preview({
    ...configFor(outDir),
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0, proxy: apiProxy(apiUrl) },
  });
  return { url: site.resolvedUrls?.local[0] ?? '', stop: () => site.close() };
}
