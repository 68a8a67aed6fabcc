import sharp from 'sharp';
import { MARK_OUTLINE, shapeOf, type MarkShape } from '../../../domain/marks';
import type { Photo } from '../../../domain/schemas/photo';
import { markLineOf, type TextShape } from '../text/markText';

// Optimised coding holds the whole picture in memory for a second pass.
const JPEG = { quality: 88, optimiseCoding: false };

/** The letters as outlines, because sharp would look for SVG text's fonts on the system. */
function lettersOf(shape: TextShape) {
  const { runs, style } = markLineOf(shape);
  let outlines = '';
  let pen = 0;
  for (const { font, text } of runs) {
    const scale = style.size / font.unitsPerEm;
    const { glyphs, positions } = font.layout(text);
    positions.forEach(({ xOffset, yOffset, xAdvance }, index) => {
      const origin = [pen + xOffset * scale, -yOffset * scale] as const;
      outlines += glyphs[index]?.path.transform(scale, 0, 0, -scale, ...origin).toSVG();
      pen += xAdvance * scale;
    });
  }
  return `path transform="translate(${shape.x - pen / 2} ${shape.y})" d="${outlines}"`;
}

function elementOf(shape: MarkShape) {
  if (shape.type === 'text') return lettersOf(shape);
  if (shape.type === 'arrow') return `path d="${shape.path}"`;
  return `circle cx="${shape.cx}" cy="${shape.cy}" r="${shape.r}"`;
}

function svgOf(shape: MarkShape, index: number) {
  const ink =
    shape.type === 'text'
      ? `fill="${shape.ink}"`
      : `stroke="${shape.ink}" stroke-width="${shape.strokeWidth}"`;
  return `
    <defs><${elementOf(shape)} id="mark${index}"/></defs>
    <use href="#mark${index}" stroke="${MARK_OUTLINE}" stroke-width="${shape.outlineWidth}"/>
    <use href="#mark${index}" ${ink}/>`;
}

/** The photo at its full size with its marks drawn on. */
export function markedCopy(original: Buffer, photo: Photo): Promise<Buffer> {
  const marks = `<svg xmlns="http://www.w3.org/2000/svg"
    width="${photo.width}" height="${photo.height}"
    fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${photo.annotations.map((mark, index) => svgOf(shapeOf(mark, photo), index)).join('')}
  </svg>`;
  return sharp(original)
    .composite([{ input: Buffer.from(marks) }])
    .jpeg(JPEG)
    .toBuffer();
}
