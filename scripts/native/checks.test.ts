import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { bundleProblems } from './bundle';
import { autolinkingProblems, codegenProblems } from './libraries';
import { PROJECT_CHECKS, problemsFrom } from './projectChecks';
import { openProject } from './projectFiles.mjs';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const IOS = 'ios/Tidemark';
const INFO = `${IOS}/Info.plist`;
const ICONS = `${IOS}/Images.xcassets/AppIcon.appiconset`;
const XCODE = 'ios/Tidemark.xcodeproj/project.pbxproj';
const PATCHED = 'node_modules/@bam.tech/react-native-image-resizer';

const ours = openProject(process.cwd());

const applyPatches = (cwd, ...flags) =>
  spawnSync('git', ['apply', ...flags, ...ours.filesUnder('patches')], { cwd });

function copyOfProject() {
  const root = mkdtempSync(join(tmpdir(), 'tidemark-native-test-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const copied = [MAIN, 'android/app/build.gradle', IOS, dirname(XCODE), PATCHED];
  for (const path of [...copied, 'ios/Podfile', 'patches', 'app.json', 'package.json']) {
    cpSync(path, join(root, path), { recursive: true });
  }
  for (const name of Object.keys(ours.json('package.json').dependencies)) {
    const path = `node_modules/${name}`;
    mkdirSync(dirname(join(root, path)), { recursive: true });
    if (path !== PATCHED) symlinkSync(resolve(path), join(root, path));
  }
  // In case this checkout was installed with scripts turned off.
  applyPatches(root);
  return root;
}

const problemsIn = root =>
  Object.values(PROJECT_CHECKS).flatMap(check => problemsFrom(() => check(openProject(root))));

const remove = path => root => rmSync(join(root, path), { recursive: true });
const copy = (from, to) => root => cpSync(join(root, from), join(root, to));
const replace = (path, from, to) => root =>
  writeFileSync(join(root, path), readFileSync(join(root, path), 'utf8').replace(from, to));

describe('the phone projects', () => {
  test('pass as they stand', () => {
    expect(problemsIn(copyOfProject())).toEqual([]);
  });

  test.each([
    ['AndroidManifest.xml cannot be read', replace(MANIFEST, '</activity>', '')],
    ['names font/lato_black', remove(`${MAIN}/res/font/lato_black.ttf`)],
    ['MainApplication.kt names font/lato', remove(`${MAIN}/res/font/lato.xml`)],
    ['has no weight 900', replace(`${MAIN}/res/font/lato.xml`, '"900"', '"800"')],
    ['names drawable/ic_launcher_fore', remove(`${MAIN}/res/drawable/ic_launcher_foreground.xml`)],
    ['hdpi/ic_launcher.png is missing', remove(`${MAIN}/res/mipmap-hdpi/ic_launcher.png`)],
    ['notification icon is missing', remove(`${MAIN}/res/drawable/ic_notification.xml`)],
    ['names style/Splash', replace(MANIFEST, 'style/LaunchTheme', 'style/Splash')],
    ['the class .Launcher', replace(MANIFEST, '.MainActivity', '.Launcher')],
    ['does not ask for CAMERA', replace(MANIFEST, 'CAMERA"', 'CAMERA" tools:node="remove"')],
    ['adds android.permission.WRITE_EXTERNAL', replace(MANIFEST, /.*WRITE_EXTERNAL.*/, '')],
    ['Android opens no tidemark://', replace(MANIFEST, 'scheme="tidemark"', 'scheme="other"')],
    ['backup is on', replace(MANIFEST, 'android:allowBackup="false"', '')],
    ['allow plain HTTP', replace(MANIFEST, '${usesCleartextTraffic}', 'true')],
    ['the release key', replace('android/app/build.gradle', 'Configs.release', 'Configs.debug')],
    ["lacks Lato's licence", remove(`${MAIN}/assets/licenses`)],
    ['but app.json registers "Other"', replace('app.json', 'Tidemark', 'Other')],
    ["the template's", replace(`${MAIN}/res/values/strings.xml`, 'Tidemark', 'HelloWorld')],
    ['Info.plist cannot be read', replace(INFO, '</array>', '')],
    ['Info.plist names ios/Tidemark/Fonts/Lato-Bold.ttf', remove(`${IOS}/Fonts/Lato-Bold.ttf`)],
    ['does not list ios/Tidemark/Fonts/Lato-Black', replace(INFO, /.*Lato-Black.*/, '')],
    ['iOS opens no tidemark://', replace(INFO, '>tidemark<', '>other<')],
    ['does not allow background fetch', replace(INFO, 'com.transistorsoft.fetch', 'other')],
    ['NSCameraUsageDescription needs', replace(INFO, /Tidemark uses the camera[^<]*/, '')],
    ['has no Chinese text', replace(`${IOS}/zh-Hant.lproj/InfoPlist.strings`, /.*Location.*/, '')],
    ['sets up no Camera', replace('ios/Podfile', "'Camera', ", '')],
    ['declare PreciseLocation', replace(`${IOS}/PrivacyInfo.xcprivacy`, '<true/>', '<false/>')],
    ['180.png is missing', remove(`${ICONS}/180.png`)],
    ['is not 1024 pixels wide', copy(`${ICONS}/180.png`, `${ICONS}/1024.png`)],
    ['has an empty slot', replace(`${ICONS}/Contents.json`, '"filename": "180.png",', '')],
    ['iOS has no app icon', remove(ICONS)],
    ['launch screen names', remove(`${IOS}/Images.xcassets/LaunchMark.imageset`)],
    ['project.pbxproj cannot be read', replace(XCODE, 'children = (', 'children = ')],
    ['names ios/Tidemark/SceneDelegate.swift', remove(`${IOS}/SceneDelegate.swift`)],
    ['Lato-Bold.ttf out of the app', replace(XCODE, /.*Lato-Bold.ttf in Resources \*\/,/, '')],
    ['which it does not define', replace(XCODE, /.*AppDelegate.swift \*\/ = .*/, '')],
    ['Xcode has version 0.1', replace(XCODE, /MARKETING_VERSION = .*/, 'MARKETING_VERSION = 0.1;')],
    ['does not apply the patches', replace('package.json', '"postinstall"', '"other"')],
    ['.patch is not applied', root => applyPatches(root, '--reverse')],
  ])('fail with "%s" when broken so', (problem, damage) => {
    const root = copyOfProject();
    damage(root);
    expect(problemsIn(root)).toContainEqual(expect.stringContaining(problem));
  });
});

test('a library that is linked on one system only is named', () => {
  const dependencies = { 'react-native-keychain': { platforms: { android: {}, ios: null } } };
  const problems = [...autolinkingProblems(ours, { dependencies })];
  expect(problems.filter(problem => problem.includes('keychain'))).toEqual([
    'react-native-keychain is not linked on ios',
  ]);
});

test('a library that codegen skipped is named', () => {
  const problems = [...codegenProblems(ours, ['jni/RNKeychainSpec.h'])];
  expect(problems).toContain('Codegen made nothing for react-native-svg');
  expect(problems).not.toContain('Codegen made nothing for react-native-keychain');
});

describe('a release bundle', () => {
  const problemsWith = (sources, code = '') => [
    ...bundleProblems('/app', { code, sources }, ['tester@example.com']),
  ];

  test("may hold a library's own dev and server folders", () => {
    expect(problemsWith(['/app/App.tsx', '/app/node_modules/a/dev/server/b.js'])).toEqual([]);
  });

  test.each(['dev/logins.ts', 'test/support/firm.ts', 'server/config.ts', 'domain/due.test.ts'])(
    'may not hold %s',
    file => expect(problemsWith(['/app/App.tsx', `/app/${file}`])).toEqual([`${file} is inside`]),
  );

  test('may not hold a test login', () => {
    expect(problemsWith(['/app/App.tsx'], 'var email = "tester@example.com";')).toEqual([
      'The test login tester@example.com is inside',
    ]);
  });

  test('is not trusted when its source map does not show the app', () => {
    expect(problemsWith(['/elsewhere/App.tsx'])).toEqual(['The source map does not list App.tsx']);
  });
});
