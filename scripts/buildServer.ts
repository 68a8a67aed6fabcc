import { build } from 'vite';

/** Bundles our own code. Dependencies stay in node_modules, so `outDir` must be inside the project. */
export async function buildServer(outDir: string): Promise<void> {
  await build({
    configFile: false,
    logLevel: 'warn',
    build: {
      ssr: true,
      target: 'node20',
      sourcemap: true,
      outDir,
      emptyOutDir: true,
      rolldownOptions: {
        input: ['server/main.ts', 'server/cli.ts'],
        output: { entryFileNames: '[name].mjs', chunkFileNames: '[name]-[hash].mjs' },
      },
    },
  });
}
