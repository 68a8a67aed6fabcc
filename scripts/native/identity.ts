import type { Problems, Project } from './projectFiles.mjs';

export const LINK_SCHEME = 'tidemark';
export const ANDROID_SOURCES = 'android/app/src/main';
export const IOS_SOURCES = 'ios/Tidemark';

const TEMPLATE_TEXT = /HelloWorld|Powered by React Native|org\.reactjs\.native\.example/i;
const ROOT_COMPONENT = /(?:getMainComponentName\(\): String =|withModuleName:) "(.*)"/;

export function* identityProblems(project: Project): Problems {
  const { name } = project.json<{ name: string }>('app.json');
  for (const sources of [ANDROID_SOURCES, IOS_SOURCES]) {
    const files = project.filesUnder(sources);
    if (!files.some(file => file.endsWith('/Lato-OFL.txt')))
      yield `${sources} lacks Lato's licence`;

    for (const file of files.filter(each => !/\.(png|ttf)$/.test(each))) {
      const text = project.text(file);
      const leftover = TEMPLATE_TEXT.exec(text)?.[0];
      if (leftover) yield `${file} still has the template's "${leftover}"`;
      const started = ROOT_COMPONENT.exec(text)?.[1] ?? name;
      if (started !== name) yield `${file} starts "${started}", but app.json registers "${name}"`;
    }
  }
}
