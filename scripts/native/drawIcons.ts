import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { runCommand } from '../../server/runCommand';
import { BRAND_MARK, colors, gradients } from '../../src/theme';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Tidemark/Images.xcassets';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICONS = [
  { idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizes: [20, 29, 40, 76, 83.5], scales: [2] },
  { idiom: 'ios-marketing', sizes: [1024], scales: [1] },
];
const LAUNCH_MARK_SIZE = 96;

const { size, drop, water, strokeWidth } = BRAND_MARK;
const CORNERS = { square: 0, rounded: size * 0.225, circle: size / 2 };

async function save(path: string, content: string | Buffer) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

async function saveTile(path: string, pixels: number, shape: keyof typeof CORNERS) {
  const stops = gradients.brightBlue.map(
    ([at, color]) => `<stop offset="${at}" stop-color="${color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
    <linearGradient id="blue" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect width="${size}" height="${size}" rx="${CORNERS[shape]}" fill="url(#blue)"/>
    <path d="${drop}" fill="none" stroke="${colors.white}" stroke-width="${strokeWidth}" stroke-linejoin="round"/>
    <path d="${water}" fill="${colors.white}"/>
  </svg>`;
  const tile = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  await save(path, await (shape === 'square' ? tile.removeAlpha() : tile).png().toBuffer());
}

const androidXml = (element: string, attributes: string, body: string) =>
  `<!-- Drawn by npm run icons. -->
<${element} xmlns:android="http://schemas.android.com/apk/res/android"${attributes}>
${body}
</${element}>
`;

/** The white mark, with its own square `markDp` wide, in the middle of a canvas. */
function androidMark(canvasDp: number, markDp: number) {
  const viewport = (size * canvasDp) / markDp;
  const margin = (viewport - size) / 2;
  return androidXml(
    'vector',
    `\n    android:width="${canvasDp}dp" android:height="${canvasDp}dp" android:viewportWidth="${viewport}" android:viewportHeight="${viewport}"`,
    `    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:pathData="${drop}" android:strokeColor="${colors.white}" android:strokeWidth="${strokeWidth}" android:strokeLineJoin="round" />
        <path android:pathData="${water}" android:fillColor="${colors.white}" />
    </group>`,
  );
}

async function drawForAndroid() {
  const [from, to] = gradients.brightBlue.map(([, color]) => color);
  const drawables = {
    ic_launcher_background: androidXml(
      'shape',
      '',
      `    <gradient android:angle="315" android:startColor="${from}" android:endColor="${to}" />`,
    ),
    // A launcher shows only the middle 72 of an adaptive icon's 108.
    ic_launcher_foreground: androidMark(108, 72),
    ic_notification: androidMark(24, 32),
  };
  for (const [name, xml] of Object.entries(drawables)) {
    await save(`${ANDROID_RESOURCES}/drawable/${name}.xml`, xml);
  }
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const png = (type: string, name: string) =>
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
    await saveTile(png('mipmap', 'ic_launcher'), 48 * scale, 'rounded');
    await saveTile(png('mipmap', 'ic_launcher_round'), 48 * scale, 'circle');
    await saveTile(png('drawable', 'launch_mark'), LAUNCH_MARK_SIZE * scale, 'rounded');
  }
}

interface Slot {
  idiom: string;
  points: number;
  scale: number;
}

async function saveImageSet(name: string, slots: Slot[]) {
  const isIcon = name.endsWith('.appiconset');
  const images = [];
  for (const { idiom, points, scale } of slots) {
    const filename = `${points * scale}.png`;
    await saveTile(
      `${IOS_IMAGES}/${name}/${filename}`,
      points * scale,
      isIcon ? 'square' : 'rounded',
    );
    images.push({
      filename,
      idiom,
      scale: `${scale}x`,
      ...(isIcon && { size: `${points}x${points}` }),
    });
  }
  const contents = JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2);
  await save(`${IOS_IMAGES}/${name}/Contents.json`, `${contents}\n`);
}

async function drawForIos() {
  await saveImageSet(
    'AppIcon.appiconset',
    IOS_ICONS.flatMap(({ idiom, sizes, scales }) =>
      sizes.flatMap(points => scales.map(scale => ({ idiom, points, scale }))),
    ),
  );
  await saveImageSet(
    'LaunchMark.imageset',
    [1, 2, 3].map(scale => ({ idiom: 'universal', points: LAUNCH_MARK_SIZE, scale })),
  );
}

runCommand(async () => void (await Promise.all([drawForAndroid(), drawForIos()])));
