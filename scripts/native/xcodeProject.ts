import { join } from 'node:path';
import { IOS_SOURCES } from './identity';
import type { Problems, Project } from './projectFiles.mjs';

const XCODE_PROJECT = 'ios/Tidemark.xcodeproj';
const OBJECT_ID = /\b[0-9A-F]{24}\b/g;

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
  buildSettings?: Record<string, string>;
}

interface Graph {
  objects: Record<string, XcodeObject>;
  rootObject: string;
}

function listedFiles({ objects, rootObject }: Graph) {
  const built = Object.values(objects)
    .flatMap(phase => phase.files ?? [])
    .map(id => objects[id]?.fileRef);

  function under(id: string, folder: string, isInBuiltGroup: boolean): [string, boolean][] {
    const { path = '', sourceTree, children } = objects[id] ?? {};
    // The rest come from the SDK, from the build or from `pod install`.
    if (sourceTree !== '<group>' || path === 'Pods') return [];
    const isBuilt = isInBuiltGroup || built.includes(id);
    const here = join(folder, path);
    return children?.flatMap(child => under(child, here, isBuilt)) ?? [[here, isBuilt]];
  }

  return under(objects[rootObject]?.mainGroup ?? '', 'ios', false);
}

export function* xcodeProjectProblems(project: Project): Problems {
  const graph = project.xcodeProject<Graph>(`${XCODE_PROJECT}/project.pbxproj`);
  const targets = project
    .filesUnder(`${XCODE_PROJECT}/xcshareddata/xcschemes`)
    .flatMap(scheme => project.elements(scheme, 'BuildableReference'))
    .map(reference => reference.getAttribute('BlueprintIdentifier'));
  for (const id of new Set(JSON.stringify([graph, targets]).match(OBJECT_ID))) {
    if (!graph.objects[id]) yield `The Xcode project refers to ${id}, which it does not define`;
  }

  const listed = listedFiles(graph);
  for (const [path] of listed) {
    if (!project.has(path)) yield `The Xcode project names ${path}, which does not exist`;
  }
  for (const file of project.filesUnder(IOS_SOURCES)) {
    const isInApp = listed.some(([path, isBuilt]) => isBuilt && file.startsWith(path));
    if (!isInApp && !file.endsWith('/Info.plist')) yield `Xcode leaves ${file} out of the app`;
  }

  const { version } = project.json<{ version: string }>('package.json');
  const versions = Object.values(graph.objects).map(each => each.buildSettings?.MARKETING_VERSION);
  for (const other of new Set(versions)) {
    if (other && other !== version) yield `Xcode has version ${other}, and package.json ${version}`;
  }
}
