import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SetupError } from '../server/config';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = PATH.split(delimiter).flatMap(folder => NAMES.map(name => join(folder, name)));
  const found = CHROMIUM_PATH || onPath.find(existsSync);
  if (!found) throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}
