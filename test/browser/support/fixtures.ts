import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { serveDevSite } from '../../../dev/builtSite';
import { addPerson, caseIn, readCase } from '../../support/firm';
import { startProductionServer } from './productionServer';
import { screenOf } from './screen';

export const test = base.extend({
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, use) => {
      const server = await startProductionServer(process.env.INSTALLATION);
      const site = await serveDevSite(join(process.env.INSTALLATION, 'phone'), server.url);
      await use({ server, site });
      await Promise.all([site.stop(), server.stop()]);
    },
    { scope: 'worker' },
  ],

  /** An empty firm on the real server, with an administrator and two technicians. */
  async firm({ servers: { server } }, use) {
    // Tried again if it meets the server's reminder sweep in a deadlock.
    await expect(server.empty).toPass();
    const admin = await addPerson(server, 'admin', { name: 'Grace Lam' });
    const tech = await addPerson(server, 'technician', { name: 'Tom Tsang' });
    const other = await addPerson(server, 'technician', { name: 'Una Wu' });
    await use({
      server,
      admin,
      tech,
      other,
      caseIn: (status, fields?) => caseIn(status, admin, tech, fields),
      stored: ({ id }) => readCase(admin, id),
    });
  },

  /** Opens the app on a new device. No page may throw or break its content security policy. */
  async open({ browser, firm, servers: { site } }, use, testInfo) {
    const pages = [];
    const faults = [];

    async function open(url, person, { language = 'en', standIns = {}, ...options }) {
      const context = await browser.newContext({
        locale: language,
        reducedMotion: 'reduce',
        ...options,
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', error => faults.push(error.stack));
      page.on(
        'console',
        line => /Content Security Policy/.test(line.text()) && faults.push(line.text()),
      );
      // Refused unless asked for, so that no banner lies over the header.
      await page.addInitScript(
        settings => (sessionStorage['stand-ins'] ??= JSON.stringify(settings)),
        { notifications: 'refused', ...standIns },
      );
      await page.goto(url);
      const screen = screenOf(page, language);
      if (person) await screen.signIn(person);
      return screen;
    }

    await use({
      phone: (person?, options?) =>
        open(site.url, person, { viewport: { width: 390, height: 844 }, ...options }),
      desk: (person?, options?) =>
        open(`${firm.server.url}/office/`, person, {
          viewport: { width: 1440, height: 900 },
          ...options,
        }),
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.error)
        await page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      await page.context().close();
    }
    expect(faults).toEqual([]);
  },

  /** The technician's phone, showing a case of theirs in a given status. */
  async visit({ firm, open }, use) {
    await use(async (status, { fields, ...options } = {}) => {
      const record = await firm.caseIn(status, fields);
      const app = await open.phone(firm.tech, options);
      await app.openCase(record);
      return { app, record, stored: () => firm.stored(record) };
    });
  },
});

export { expect };
