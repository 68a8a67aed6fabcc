import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'vite';
import { browserConfig, buildSettings } from './browserConfig';

export async function buildOffice(outDir: string): Promise<void> {
  await build({
    ...browserConfig('web', 'production'),
    base: '/office/',
    build: buildSettings(outDir),
  });
  for (const name of await readdir(join(outDir, 'assets'))) {
    const path = join(outDir, 'assets', name);
    await writeFile(`${path}.gz`, gzipSync(await readFile(path)));
  }
}
