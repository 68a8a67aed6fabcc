import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { TFunction } from 'i18next';
import pLimit from 'p-limit';
import { ZipFile } from 'yazl';
import type { Case } from '../../../domain/schemas/case';
import type { PhotoStore } from '../../photos/photoStore';
import { numberPhotos, type NumberedPhoto } from '../photoIndex';
import { workOnPhoto } from '../photoWork';
import { pathOfCopy, type Copy } from './fileNames';
import { markedCopy } from './markedCopy';
import { photoList, type ListedFile } from './photoList';

// JPEGs barely shrink, but Java's and Android's readers refuse a streamed entry that is only stored.
const COMPRESSION_LEVEL = 1;

// Marking a photo at full size takes much time and memory, so all archives share two turns.
const inTurn = pLimit(2);

/** Each file is made only when the reader has taken the one before, so one photo is held at a time. */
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
      inTurn(make).then(
        bytes => provide(null, Readable.from(bytes)),
        error => zip.emit('error', error),
      );
    });
  }

  const listed: ListedFile[] = [];
  function addCopy(photo: NumberedPhoto, copy: Copy) {
    const path = pathOfCopy(t, record.caseNo, photo, copy);
    addFile(path, photo.takenAt, () =>
      workOnPhoto(store, photo.objectKey, signal, async original => {
        const marked = copy === 'marked' ? await markedCopy(original, photo) : undefined;
        // An unmarked photo is listed with its digest from upload, so a later change to it shows.
        listed.push({ path, copy, photo, sha256: marked ? hash('sha256', marked) : photo.sha256 });
        return marked ?? original;
      }),
    );
  }

  for (const photo of numberPhotos(record)) {
    addCopy(photo, 'unmarked');
    if (photo.annotations.length > 0) addCopy(photo, 'marked');
  }
  addFile('photos.csv', record.updatedAt, async () => photoList(t, listed));
  zip.end();
  return output;
}
