import type { TFunction } from 'i18next';
import { fitInside, type Size } from '../../../domain/marks';
import { formatMoment } from '../../../locales/dateText';
import { describeItem } from '../photoIndex';
import { lineOf, wrap } from '../text/wrap';
import { drawLines, type Doc } from './draw';
import type { Block } from './flow';
import { drawMarks } from './marks';
import type { PrintedPhoto } from './printPhotos';
import type { Report } from './report';
import { BODY, INK, TYPE } from './theme';

const GAP = 20;
const LEADING = 12;
const WIDTH = (BODY.width - GAP) / 2;

/** Three rows fill a page, or two rows of upright photos. */
const FRAME = { width: WIDTH, height: (WIDTH * 3) / 4 };
const UPRIGHT_FRAME = { width: WIDTH, height: 290 };

function captionOf(t: TFunction, { number, caption, item, source }: PrintedPhoto) {
  const details = [describeItem(t, item), source === 'library' && t('pdf.photos.fromLibrary')];
  return [
    lineOf(t('pdf.photos.numbered', { number }), { ...TYPE.strongCell, color: INK.brand }),
    ...wrap(caption, TYPE.cell, WIDTH),
    ...wrap(details.filter(Boolean).join(' · '), TYPE.small, WIDTH),
  ];
}

/** Evidence is never cropped, so a photo of another shape sits on a mat. */
async function drawPhoto(doc: Doc, photo: PrintedPhoto, left: number, top: number, frame: Size) {
  const size = fitInside(photo, frame);
  const x = left + (frame.width - size.width) / 2;
  const y = top + (frame.height - size.height) / 2;
  doc.lineWidth(0.75).rect(left, top, frame.width, frame.height).fillAndStroke(INK.mat, INK.rule);
  doc.image(await photo.jpeg, x, y, size);
  drawMarks(doc, photo.annotations, x, y, size);
}

function rowOf(t: TFunction, pair: PrintedPhoto[], spaceBefore: number): Block {
  const frame = pair.every(photo => photo.height > photo.width) ? UPRIGHT_FRAME : FRAME;
  const figures = pair.map(photo => ({ photo, caption: captionOf(t, photo) }));
  const captionOffset = frame.height + 4;
  return {
    spaceBefore,
    height: captionOffset + Math.max(...figures.map(({ caption }) => caption.length)) * LEADING,
    async draw(doc, top) {
      for (const [index, { photo, caption }] of figures.entries()) {
        const left = BODY.left + index * (WIDTH + GAP);
        const time = lineOf(formatMoment(t, photo.takenAt), TYPE.small);
        await drawPhoto(doc, photo, left, top, frame);
        drawLines(doc, caption, left, top + captionOffset, LEADING);
        drawLines(doc, [time], left + WIDTH, top + captionOffset, LEADING, 'right');
      }
    },
  };
}

export function* photoRows({ photos, t }: Report): Generator<Block> {
  for (let index = 0; index < photos.length; index += 2) {
    yield rowOf(t, photos.slice(index, index + 2), index > 0 ? 10 : 0);
  }
}
