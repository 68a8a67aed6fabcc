import { expect } from '@playwright/test';
import { TEXT } from '../../../locales';
import { PASSWORD } from '../../support/firm';

/** A page as its user meets it: by roles, names and visible words. */
export function screenOf(page, language = 'en') {
  const words = TEXT[language];
  const byRole = role => name => page.getByRole(role, { name, exact: true });
  const screen = {
    page,
    words,
    button: byRole('button'),
    heading: byRole('heading'),
    radio: byRole('radio'),
    chip: byRole('checkbox'),
    dialog: byRole('dialog'),
    tab: name => page.getByRole('tab', { name }),
    row: text => page.getByRole('button', { name: text }),
    field: label =>
      page.getByLabel(label, { exact: true }).and(page.locator(':not(button):visible')),
    text: text => page.getByText(text, { exact: true }).filter({ visible: true }),
    tap: name => screen.button(name).click(),
    sees: text => expect(screen.text(text).first()).toBeVisible(),
    setStandIns: change => page.evaluate(settings => globalThis.setStandIns(settings), change),

    /** As when a phone's user switches to another app. */
    goToBackground: () =>
      page.evaluate(() => {
        Object.defineProperty(globalThis.document, 'hidden', { value: true });
        globalThis.dispatchEvent(new Event('visibilitychange'));
      }),

    /** The keys in the stand-in phone's `values` or `files`. */
    savedKeys: table =>
      page.evaluate(
        name =>
          new Promise(resolve => {
            globalThis.indexedDB.open(name).onsuccess = ({ target }) => {
              const reading = target.result
                .transaction('entries')
                .objectStore('entries')
                .getAllKeys();
              reading.onsuccess = () => resolve(reading.result.join());
            };
          }),
        `phone-1-${table}`,
      ),

    async signIn({ email }, password = PASSWORD) {
      await screen.field(words.auth.email).fill(email);
      await screen.field(words.auth.password).fill(password);
      await screen.tap(words.auth.signIn);
    },

    async setPassword(password) {
      await screen.field(words.auth.newPassword).fill(password);
      await screen.field(words.auth.repeatPassword).fill(password);
      await screen.tap(words.auth.savePassword);
    },

    /** Returns the temporary password. */
    async addTechnician(name, email) {
      await screen.tab('Staff').click();
      await screen.tap('Add staff');
      await screen.field('Name').fill(name);
      await screen.field('E-mail').fill(email);
      await screen.tap('Create account');
      const password = await screen.text(/^\w{4}-\w{4}-\w{4}$/).textContent();
      await screen.tap('Done');
      return password;
    },

    async openCase({ caseNo }) {
      await screen.row(caseNo).click();
      await expect(screen.heading(words.history.title)).toBeAttached();
    },

    /** From the middle of a picture, in pixels. */
    async drag(label, [x1, y1], [x2, y2]) {
      const picture = page.getByRole('img', { name: label });
      await picture.hover();
      const { x, y, width, height } = await picture.boundingBox();
      await page.mouse.move(x + width / 2 + x1, y + height / 2 + y1);
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + x2, y + height / 2 + y2, { steps: 3 });
      await page.mouse.up();
    },

    async choose(button, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), screen.tap(button)]);
      await chooser.setFiles(files);
    },

    async download(button) {
      const [download] = await Promise.all([page.waitForEvent('download'), screen.tap(button)]);
      const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
      return { name: download.suggestedFilename(), bytes };
    },
  };
  return screen;
}
