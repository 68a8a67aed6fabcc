import { StringDecoder } from 'node:string_decoder';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { Parser } from 'htmlparser2';
import yauzl from 'yauzl';
import { Refusal } from '../../../domain/errors';
import { MAX_UNPACKED_BYTES } from '../../../domain/schemas/spreadsheet';

export type Attributes = Partial<Record<string, string>>;

/** Names come without their namespace prefix. */
export interface XmlListener {
  open?(name: string, attributes: Attributes, parent: string | undefined): void;
  /** `text` is the content of an element that has no children. */
  close?(name: string, text: string, parent: string | undefined): void;
  hasEnough?(): boolean;
}

/** Streams one of the archive's XML files past a listener. */
export type ScanXml = (path: string, listener: XmlListener) => Promise<void>;

const MAX_DEPTH = 64;
const BYTES_A_TURN = 64 * 1024;

function parserFor(listener: XmlListener) {
  const ancestors: string[] = [];
  let text = '';
  return new Parser(
    {
      onopentag(tag, attributes) {
        const name = tag.slice(tag.indexOf(':') + 1);
        listener.open?.(name, attributes, ancestors.at(-1));
        if (ancestors.push(name) > MAX_DEPTH) throw new Refusal('bad_workbook');
        text = '';
      },
      ontext: piece => (text += piece),
      onclosetag() {
        const name = ancestors.pop() ?? '';
        listener.close?.(name, text, ancestors.at(-1));
      },
    },
    { xmlMode: true },
  );
}

async function scanEntry(zip: yauzl.ZipFile, entry: yauzl.Entry, listener: XmlListener) {
  const parser = parserFor(listener);
  const decoder = new StringDecoder();
  let checksum = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    // An entry that is not compressed arrives as one chunk.
    for (let start = 0; start < chunk.length; start += BYTES_A_TURN) {
      parser.write(decoder.write(chunk.subarray(start, start + BYTES_A_TURN)));
      if (listener.hasEnough?.()) return;
      await nextTurn();
    }
  }
  if (checksum !== entry.crc32) throw new Refusal('bad_workbook');
}

async function listEntries(bytes: Buffer) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries = new Map<string, yauzl.Entry>();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    // yauzl fails an entry that outgrows its stated size, so the stated sizes can be trusted.
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) throw new Refusal('sheet_too_large');
    entries.set(`/${entry.fileName.toLowerCase()}`, entry);
  }
  return { zip, entries };
}

function refuseAsDamaged(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal('bad_workbook');
}

export async function openXmlArchive(bytes: Buffer): Promise<ScanXml> {
  const { zip, entries } = await listEntries(bytes).catch(refuseAsDamaged);
  return async (path, listener) => {
    const entry = entries.get(path.toLowerCase());
    if (!entry) throw new Refusal('bad_workbook');
    await scanEntry(zip, entry, listener).catch(refuseAsDamaged);
  };
}
