import type { Camera } from '../../src/device/camera';
import { pictureChooser, shrinkPicture } from '../../web/device/pictures';
import { SCENE_SIZE, SCENES, sceneSvg, type SceneName } from '../scenes';
import { standInSettings } from './settings';

// Larger than the app keeps, as a real camera's picture is.
const SENSOR = { width: 2400, height: 1800 };

function paint(image: CanvasImageSource, { width, height }: typeof SENSOR) {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas;
}

async function photograph(scene: SceneName) {
  const drawing = new Image();
  drawing.src = `data:image/svg+xml,${encodeURIComponent(sceneSvg(scene))}`;
  await drawing.decode();
  return paint(paint(drawing, SCENE_SIZE), SENSOR).convertToBlob({ type: 'image/jpeg' });
}

const names = Object.keys(SCENES) as SceneName[];
const shots: Partial<Record<SceneName, Promise<Blob>>> = {};
let taken = 0;

export const standInCamera: Camera = {
  async pick(source, limit) {
    if (standInSettings.get()[source] === 'refused') return { status: 'denied' };
    if (source === 'library') return pictureChooser.pick(source, limit);
    const scene = names[taken++ % names.length] as SceneName;
    const picture = await shrinkPicture(await (shots[scene] ??= photograph(scene)));
    return { status: 'picked', pictures: [picture], unreadable: 0 };
  },
};
