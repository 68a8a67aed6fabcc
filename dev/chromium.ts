import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SetupError } from '../server/setupError';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = PATH.split(delimiter).flatMap(folder => NAMES.map(name => join(folder, name)));
  const found = CHROMIUM_PATH || onPath.find(existsSync);
  if (!found) throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  // Each new window would otherwise load its address bar's pop-ups, at the cost of loading the app.
  args: ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,Translate'],
});
