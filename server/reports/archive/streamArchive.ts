import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { TFunction } from 'i18next';
import pLimit from 'p-limit';
import { ZipFile } from 'yazl';
import type { Case } from '../../../domain/schemas/case';
import type { PhotoStore } from '../../photos/photoStore';
import { numberPhotos } from '../photoIndex';
import { workOnPhoto } from '../photoWork';
import { pathOfCopy, type Copy } from './fileNames';
import { markedCopy } from './markedCopy';
import { photoList, type ListedFile } from './photoList';

// JPEGs barely shrink, but Java's and Android's readers refuse a streamed entry that is only stored.
const COMPRESSION_LEVEL = 1;

// Marking a photo at full size takes much time and memory, so all archives share two turns.
const inTurn = pLimit(2);

// Enough for one archive to use both turns, since every other file may be an unmarked one.
const FILES_AHEAD = 3;

/** Files are made only as the reader nears them, so an archive holds a few photos at a time. */
export function streamArchive(
  store: PhotoStore,
  record: Case,
  t: TFunction,
  signal: AbortSignal,
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  // Breaks the download off, so that an archive with a photo missing never looks complete.
  zip.on('error', error => output.destroy(error));

  function addFile(path: string, modifiedAt: string, make: () => Promise<Buffer>) {
    const options = { mtime: new Date(modifiedAt), compressionLevel: COMPRESSION_LEVEL };
    zip.addReadStreamLazy(path, options, provide => {
      make().then(
        bytes => provide(null, Readable.from(bytes)),
        error => zip.emit('error', error),
      );
    });
  }

  const files = numberPhotos(record).flatMap(photo => {
    const copies: Copy[] = photo.annotations.length > 0 ? ['unmarked', 'marked'] : ['unmarked'];
    // An unmarked photo keeps its digest from upload, so a later change to it shows.
    return copies.map((copy): ListedFile => ({
      path: pathOfCopy(t, record.caseNo, photo, copy),
      copy,
      photo,
      sha256: photo.sha256,
    }));
  });

  function begin(file: ListedFile) {
    const bytes = inTurn(workOnPhoto, store, file.photo.objectKey, signal, async original => {
      if (file.copy === 'unmarked') return original;
      const marked = await markedCopy(original, file.photo);
      file.sha256 = hash('sha256', marked);
      return marked;
    });
    // A failure is reported when the reader reaches the file.
    bytes.catch(() => undefined);
    return bytes;
  }

  const waiting = [...files];
  const begun: Promise<Buffer>[] = [];
  function nextFile() {
    begun.push(...waiting.splice(0, 1 + FILES_AHEAD - begun.length).map(begin));
    return begun.shift() as Promise<Buffer>;
  }

  for (const { path, photo } of files) addFile(path, photo.takenAt, nextFile);
  addFile('photos.csv', record.updatedAt, async () => photoList(t, files));
  zip.end();
  return output;
}
