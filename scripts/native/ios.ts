import { dirname } from 'node:path';
import { IOS_SOURCES, LINK_SCHEME } from './identity';
import type { Problems, Project } from './projectFiles.mjs';

const IMAGES = `${IOS_SOURCES}/Images.xcassets`;
const PERMISSION_HANDLERS = ['Camera', 'LocationWhenInUse'];
// The App Store wants the first because of the picker, and the share sheet needs the second.
const OTHER_PURPOSES = ['PhotoLibrary', 'PhotoLibraryAdd'];
const DATA_LINKED_TO_USER = [
  ...['PreciseLocation', 'CoarseLocation'],
  ...['Name', 'EmailAddress', 'PhoneNumber', 'PhysicalAddress'],
  ...['PhotosorVideos', 'OtherUserContent'],
  ...['UserID', 'DeviceID'],
];

interface Info extends Record<string, unknown> {
  BGTaskSchedulerPermittedIdentifiers?: string[];
  CFBundleURLTypes?: { CFBundleURLSchemes: string[] }[];
  UIAppFonts?: string[];
  UIBackgroundModes?: string[];
  UILaunchStoryboardName?: string;
}

function* infoProblems(project: Project, info: Info): Problems {
  const listedFonts = (info.UIAppFonts ?? []).map(name => `${IOS_SOURCES}/Fonts/${name}`);
  const fonts = project.filesUnder(IOS_SOURCES).filter(file => file.endsWith('.ttf'));
  for (const font of new Set([...listedFonts, ...fonts])) {
    if (!fonts.includes(font)) yield `Info.plist names ${font}, which does not exist`;
    if (!listedFonts.includes(font)) yield `Info.plist does not list ${font}`;
  }
  if (!info.CFBundleURLTypes?.some(type => type.CFBundleURLSchemes.includes(LINK_SCHEME))) {
    yield `iOS opens no ${LINK_SCHEME}:// link`;
  }
  if (
    !info.UIBackgroundModes?.includes('fetch') ||
    !info.BGTaskSchedulerPermittedIdentifiers?.includes('com.transistorsoft.fetch')
  ) {
    yield 'Info.plist does not allow background fetch';
  }
  const launchScreen = `${IOS_SOURCES}/${info.UILaunchStoryboardName}.storyboard`;
  for (const view of project.elements(launchScreen, 'imageView')) {
    const image = `${IMAGES}/${view.getAttribute('image')}.imageset`;
    if (!project.has(image)) yield `The launch screen names ${image}, which does not exist`;
  }
}

function* permissionProblems(project: Project, info: Info): Problems {
  const handlers = /^setup_permissions\(([^)]*)\)/m.exec(project.text('ios/Podfile'))?.[1] ?? '';
  for (const name of PERMISSION_HANDLERS) {
    if (!handlers.includes(`'${name}'`)) yield `The Podfile sets up no ${name} permission`;
  }

  const english = project.strings(`${IOS_SOURCES}/en.lproj/InfoPlist.strings`);
  const chinese = project.strings(`${IOS_SOURCES}/zh-Hant.lproj/InfoPlist.strings`);
  const purposes = new Set([
    ...[...PERMISSION_HANDLERS, ...OTHER_PURPOSES].map(name => `NS${name}UsageDescription`),
    ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ]);
  for (const key of purposes) {
    if (!info[key] || info[key] !== english[key]) {
      yield `${key} needs the same English text in Info.plist and en.lproj`;
    }
    if (!/\p{Script=Han}/u.test(chinese[key] ?? '')) yield `${key} has no Chinese text`;
  }
}

function* privacyProblems(project: Project): Problems {
  const { NSPrivacyCollectedDataTypes: collected = [] } = project.plist<{
    NSPrivacyCollectedDataTypes?: Record<string, unknown>[];
  }>(`${IOS_SOURCES}/PrivacyInfo.xcprivacy`);
  const linked = collected
    .filter(entry => entry.NSPrivacyCollectedDataTypeLinked)
    .map(entry => entry.NSPrivacyCollectedDataType);
  for (const name of DATA_LINKED_TO_USER) {
    if (!linked.includes(`NSPrivacyCollectedDataType${name}`)) {
      yield `The privacy manifest does not declare ${name} as linked to the user`;
    }
  }
}

interface ImageSet {
  images?: { filename?: string; size?: string; scale: string }[];
}

const pngWidth = (png: Buffer) => png.readUInt32BE(16);

function* imageProblems(project: Project): Problems {
  for (const index of project.filesUnder(IMAGES).filter(file => file.endsWith('.json'))) {
    for (const { filename, size, scale } of project.json<ImageSet>(index).images ?? []) {
      const file = `${dirname(index)}/${filename}`;
      const pixels = size && parseFloat(size) * parseFloat(scale);
      if (!filename) yield `${index} has an empty slot`;
      else if (!project.has(file)) yield `${file} is missing`;
      else if (pixels && pngWidth(project.bytes(file)) !== pixels) {
        yield `${file} is not ${pixels} pixels wide`;
      }
    }
  }
  if (!project.has(`${IMAGES}/AppIcon.appiconset/Contents.json`)) yield 'iOS has no app icon';
}

export function* iosProblems(project: Project): Problems {
  const info = project.plist<Info>(`${IOS_SOURCES}/Info.plist`);
  yield* infoProblems(project, info);
  yield* permissionProblems(project, info);
  yield* privacyProblems(project);
  yield* imageProblems(project);
}
