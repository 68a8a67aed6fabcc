import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { Bundle } from './bundle';
import type { Autolinking } from './libraries';
import type { Project } from './projectFiles.mjs';

export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const HERMES_FOLDER = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

/** The steps of a release build that need no SDK. Each throws with the tool's own complaint. */
export function buildTools(project: Project, scratch: string) {
  const run = (tool: string, ...args: string[]) =>
    execFileSync(join(project.root, 'node_modules', tool), args, {
      cwd: project.root,
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: 'pipe',
    });
  const reactNative = (command: string, options: Record<string, string> = {}) =>
    run(
      '.bin/react-native',
      command,
      ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
    );

  return {
    autolink: () => JSON.parse(reactNative('config')) as Autolinking,

    generateCode(platform: Platform): string[] {
      const outputPath = join(scratch, `${platform}-codegen`);
      reactNative('codegen', { platform, outputPath });
      return project.filesUnder(outputPath);
    },

    compileBundle(platform: Platform): Bundle {
      const file = join(scratch, `${platform}.js`);
      reactNative('bundle', {
        platform,
        dev: 'false',
        // As Gradle and Xcode do when Hermes compiles the result.
        minify: 'false',
        'entry-file': 'index.js',
        'bundle-output': file,
        'sourcemap-output': `${file}.map`,
      });
      const hermesc = `hermes-compiler/hermesc/${HERMES_FOLDER}/hermesc`;
      run(hermesc, '-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file);
      return { code: project.text(file), sources: project.json<Bundle>(`${file}.map`).sources };
    },
  };
}
