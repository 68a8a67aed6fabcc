import { longEdgeOf } from '../../domain/marks';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '../../domain/schemas/photo';
import type { Camera, Picture } from '../../src/device/camera';
import { colors } from '../../src/theme';
import { chooseFiles } from './fileChooser';

/** Decoding turns the picture upright, and encoding drops its EXIF data. */
export async function shrinkPicture(file: Blob): Promise<Picture> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_LONG_EDGE / longEdgeOf(bitmap));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaled(bitmap.width), scaled(bitmap.height));
  const { width, height } = canvas;
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = colors.white;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export const pictureChooser: Camera = {
  async pick(_source, limit) {
    const files = await chooseFiles('image/*', limit > 1);
    if (files.length === 0) return { status: 'cancelled' };
    const pictures = [];
    // One at a time, since a decoded photo takes some 50 MB.
    for (const file of files) pictures.push(await shrinkPicture(file).catch(() => null));
    const readable = pictures.filter(picture => picture !== null);
    return { status: 'picked', pictures: readable, unreadable: files.length - readable.length };
  },
};
