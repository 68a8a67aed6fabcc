import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { parse as parsePlist, parseOpenStep } from 'plist';

/** Each is one sentence for whoever has to mend it. */
export type Problems = Generator<string>;

const parseXml = (text: string) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(text.trim(), 'text/xml');

/** Reads a checkout by paths from its root. A missing or malformed file throws, by name. */
export function openProject(root: string) {
  const bytes = (path: string) => readFileSync(resolve(root, path));
  const text = (path: string) => bytes(path).toString();

  function parsed<Result>(path: string, parse: (text: string) => unknown) {
    try {
      return parse(text(path)) as Result;
    } catch (cause) {
      throw new Error(`${path} cannot be read: ${String(cause)}`, { cause });
    }
  }

  return {
    root,
    bytes,
    text,
    has: (path: string) => existsSync(resolve(root, path)),
    filesUnder: (folder: string) =>
      readdirSync(resolve(root, folder), { recursive: true, withFileTypes: true })
        .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
        .map(entry => relative(root, join(entry.parentPath, entry.name))),
    json: <Shape,>(path: string) => parsed<Shape>(path, JSON.parse),
    elements: (path: string, tag = '*') =>
      parsed<Element[]>(path, xml => [...parseXml(xml).getElementsByTagName(tag)]),
    // On its own, the plist parser forgives XML that Xcode refuses.
    plist: <Shape,>(path: string) => parsed<Shape>(path, xml => parseXml(xml) && parsePlist(xml)),
    xcodeProject: <Shape,>(path: string) => parsed<Shape>(path, parseOpenStep),
    strings: (path: string) =>
      parsed<Record<string, string>>(path, pairs => parseOpenStep(`{${pairs}}`)),
  };
}

export type Project = ReturnType<typeof openProject>;
