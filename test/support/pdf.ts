import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function withPages(bytes, read) {
  const loading = getDocument({ data: new Uint8Array(bytes), useSystemFonts: false });
  try {
    const pdf = await loading.promise;
    const numbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
    return await read(await Promise.all(numbers.map(number => pdf.getPage(number))), pdf);
  } finally {
    await loading.destroy();
  }
}

async function contentOf(page) {
  const { items } = await page.getTextContent();
  const pieces = items.map(({ str, width, transform }) => ({
    text: str,
    right: transform[4] + width,
    fromBottom: transform[5],
  }));
  const text = items.map(item => item.str + (item.hasEOL ? ' ' : '')).join('');
  return { size: page.view.slice(2), pieces, text: text.replace(/\s+/g, ' ') };
}

/** The text of the whole file and of each page, with every gap as one space. */
export async function readPdf(bytes) {
  const pages = await withPages(bytes, all => Promise.all(all.map(contentOf)));
  return { pages, text: pages.map(page => page.text).join(' ') };
}

/** The first page as RGBA pixels. */
export const renderFirstPage = bytes =>
  withPages(bytes, async ([page], { canvasFactory }) => {
    const viewport = page.getViewport({ scale: 2 });
    const [width, height] = [viewport.width, viewport.height].map(Math.floor);
    const { canvas, context } = canvasFactory.create(width, height);
    await page.render({ canvas, viewport }).promise;
    return { data: context.getImageData(0, 0, width, height).data, width };
  });
