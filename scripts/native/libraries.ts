import { spawnSync } from 'node:child_process';
import { ANDROID_MANIFEST } from './android';
import type { Problems, Project } from './projectFiles.mjs';

/** What `react-native config` prints, and both builds read. */
export interface Autolinking {
  dependencies: Record<string, { platforms: Record<'android' | 'ios', object | null> }>;
}

interface Package {
  dependencies: Record<string, string>;
  scripts: Record<string, string>;
  codegenConfig?: { name: string };
}

const manifestOf = (name: string) => `node_modules/${name}/android/src/main/AndroidManifest.xml`;

const nativeLibraries = (project: Project) =>
  Object.keys(project.json<Package>('package.json').dependencies).filter(name =>
    project.has(manifestOf(name)),
  );

export function* autolinkingProblems(project: Project, { dependencies }: Autolinking): Problems {
  for (const name of nativeLibraries(project)) {
    for (const platform of ['android', 'ios'] as const) {
      if (!dependencies[name]?.platforms[platform]) yield `${name} is not linked on ${platform}`;
    }
  }
}

export function* codegenProblems(project: Project, generatedFiles: string[]): Problems {
  for (const name of nativeLibraries(project)) {
    const spec = project.json<Package>(`node_modules/${name}/package.json`).codegenConfig?.name;
    if (spec && !generatedFiles.some(file => file.includes(`/${spec}`))) {
      yield `Codegen made nothing for ${name}`;
    }
  }
}

/** Gradle merges in whatever a library asks for, so each has to be kept or removed by name. */
export function* libraryPermissionProblems(project: Project): Problems {
  const permissionsIn = (manifest: string) =>
    project.elements(manifest, 'uses-permission').map(each => each.getAttribute('android:name'));
  const decided = permissionsIn(ANDROID_MANIFEST);
  for (const name of nativeLibraries(project)) {
    for (const permission of permissionsIn(manifestOf(name))) {
      if (!decided.includes(permission)) {
        yield `${name} adds ${permission}, which our manifest neither keeps nor removes`;
      }
    }
  }
}

export function* patchProblems(project: Project): Problems {
  if (!project.json<Package>('package.json').scripts.postinstall?.includes('patch-package')) {
    yield 'Installing does not apply the patches';
  }
  for (const patch of project.filesUnder('patches')) {
    const undo = spawnSync('git', ['apply', '--reverse', '--check', patch], { cwd: project.root });
    if (undo.error) throw undo.error;
    if (undo.status !== 0) yield `${patch} is not applied: run npm ci`;
  }
}
