import { basename, dirname, parse } from 'node:path';
import { FONT_FAMILY, typeStyles } from '../../src/theme';
import { ANDROID_SOURCES, LINK_SCHEME } from './identity';
import type { Problems, Project } from './projectFiles.mjs';

export const ANDROID_MANIFEST = `${ANDROID_SOURCES}/AndroidManifest.xml`;
const RESOURCES = `${ANDROID_SOURCES}/res`;

const PERMISSIONS_USED = [
  'INTERNET',
  'CAMERA',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
];

// As XML names one, `@font/lato`, and as Kotlin does, `R.font.lato`.
const RESOURCE_NAME = /[">]@(\w+)\/([\w.]+)|\bR\.(\w+)\.(\w+)/g;

function resourcesIn(project: Project, file: string) {
  const [type] = basename(dirname(file)).split('-');
  if (type !== 'values') return [`${type}/${parse(file).name}`];
  return project.elements(file).map(each => `${each.tagName}/${each.getAttribute('name')}`);
}

function* resourceProblems(project: Project): Problems {
  const defined = project.filesUnder(RESOURCES).flatMap(file => resourcesIn(project, file));
  // JavaScript names this one, where Gradle would not notice its absence.
  if (!defined.includes('drawable/ic_notification')) yield 'The notification icon is missing';

  for (const file of project.filesUnder(ANDROID_SOURCES).filter(each => /\.(kt|xml)$/.test(each))) {
    const source = file.endsWith('.xml') ? String(project.elements(file)[0]) : project.text(file);
    for (const [, ...parts] of source.matchAll(RESOURCE_NAME)) {
      const resource = parts.filter(Boolean).join('/');
      if (!defined.includes(resource)) yield `${file} names ${resource}, which does not exist`;
    }
  }
}

function* densityProblems(project: Project): Problems {
  const pictures = project.filesUnder(RESOURCES).filter(file => file.endsWith('.png'));
  const expected = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].flatMap(density =>
    pictures.map(file => file.replace(/-\w+dpi\//, `-${density}/`)),
  );
  for (const file of new Set(expected)) if (!project.has(file)) yield `${file} is missing`;
}

function* fontProblems(project: Project): Problems {
  const faces = project.elements(`${RESOURCES}/font/${FONT_FAMILY.toLowerCase()}.xml`, 'font');
  const weights = faces.map(face => face.getAttribute('app:fontWeight'));
  for (const weight of new Set(Object.values(typeStyles).map(style => style.fontWeight))) {
    if (!weights.includes(weight)) yield `Android's ${FONT_FAMILY} has no weight ${weight}`;
  }
}

function* manifestProblems(project: Project): Problems {
  const values = (tag: string, attribute: string) =>
    project
      .elements(ANDROID_MANIFEST, tag)
      .filter(element => element.getAttribute('tools:node') !== 'remove')
      .flatMap(element => element.getAttribute(`android:${attribute}`) ?? []);

  const sources = project.filesUnder(`${ANDROID_SOURCES}/java`).map(file => `.${parse(file).name}`);
  for (const name of values('*', 'name').filter(each => each.startsWith('.'))) {
    if (!sources.includes(name)) yield `The manifest names the class ${name}, which does not exist`;
  }
  for (const name of PERMISSIONS_USED) {
    if (!values('uses-permission', 'name').includes(`android.permission.${name}`)) {
      yield `The manifest does not ask for ${name}`;
    }
  }
  if (!values('data', 'scheme').includes(LINK_SCHEME))
    yield `Android opens no ${LINK_SCHEME}:// link`;
  if (!values('application', 'allowBackup').includes('false')) yield "Android's backup is on";
  if (values('application', 'usesCleartextTraffic').includes('true')) {
    yield 'An Android release would allow plain HTTP';
  }
}

export function* androidProblems(project: Project): Problems {
  yield* resourceProblems(project);
  yield* densityProblems(project);
  yield* fontProblems(project);
  yield* manifestProblems(project);
  if (!/release \{[^}]*signingConfigs\.release/.test(project.text('android/app/build.gradle'))) {
    yield 'An Android release would not be signed with the release key';
  }
}
