import AxeBuilder from '@axe-core/playwright';
import { DAY } from '../../domain/dates';
import { LANGUAGES } from '../../locales';
import { ok } from '../support/client';
import { addPerson } from '../support/firm';
import { dayFromToday, note, reading, signOff, stamp } from '../support/inputs';
import { expect, test } from './support/fixtures';

const ADDRESSES = {
  en: 'Flat B, 12/F, Tower 3, Harbourviewterraceandgardens, '.repeat(6).slice(0, 300),
  'zh-HK': '九龍深水埗福榮街１８８號榮昌邨𨋢口旁Ｂ室'.repeat(15),
};

/** Doubles every font size, as a phone's largest text setting does. */
function doubleText() {
  const { document } = globalThis;
  const seen = (globalThis.doubledStyles ??= new WeakSet());
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of [...rules, ...document.querySelectorAll('[style*="font-size"]')]) {
    if (!style || seen.has(style)) continue;
    seen.add(style);
    for (const name of ['fontSize', 'lineHeight']) {
      if (style[name]?.endsWith('px')) style[name] = `${2 * parseFloat(style[name])}px`;
    }
  }
}

/** Words and controls that stick out sideways, or lie off screen where no scrolling reaches them. */
function findOutOfReach() {
  const { document, innerWidth, innerHeight, getComputedStyle } = globalThis;
  const scrolls = node =>
    node !== null &&
    ((/auto|scroll/.test(getComputedStyle(node).overflowY) && node.clientHeight >= 96) ||
      scrolls(node.parentElement));
  return [
    ...document.querySelectorAll('[dir="auto"], button, input, select, [role="tab"], [role="img"]'),
  ]
    .filter(node => node.checkVisibility() && !node.closest('[aria-hidden="true"]'))
    .filter(node => {
      const { left, right, top, bottom, height } = node.getBoundingClientRect();
      if (node.role === 'img' && height < 96) return true;
      return (
        left < -1 ||
        right > innerWidth + 1 ||
        ((top < -1 || bottom > innerHeight + 1) && !scrolls(node))
      );
    })
    .map(node => node.textContent || node.ariaLabel);
}

function inspector({ page }, testInfo) {
  let count = 0;
  return async landmark => {
    await expect(landmark.first()).toBeVisible();
    await page.evaluate(doubleText);
    await expect.poll(() => page.evaluate(findOutOfReach)).toEqual([]);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(serious.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`)))
      .toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: testInfo.outputPath(`${(count += 1)}.png`) });
  };
}

for (const language of LANGUAGES) {
  const small = { language, viewport: { width: 320, height: 640 } };
  const fields = {
    siteAddress: ADDRESSES[language],
    urgent: true,
    dueDate: dayFromToday(-3),
    contactName: 'Mrs Cheung',
    contactPhone: '+852 9123 4567',
  };

  test(`a technician’s screens suit everyone, in ${language}`, async ({ firm, open }, testInfo) => {
    const tech = await addPerson(firm.server, 'technician');
    const record = await firm.caseIn('assigned', fields);
    const post = (route, body) => ok(firm.tech.post(`/cases/${record.id}/${route}`, body));
    for (const days of [7, 1]) {
      await post(
        'items',
        reading({
          readingType: 'moisture',
          readingValue: 40 + days,
          updatedAt: stamp(-days * DAY),
        }),
      );
    }
    await post('signoff', signOff());
    await post('notes', note());
    await ok(firm.admin.post(`/cases/${record.id}/assign`, { assigneeId: tech.id }));
    const { temporaryPassword } = await ok(firm.admin.post(`/users/${tech.id}/password-reset`));

    const app = await open.phone(undefined, small);
    const {
      auth,
      alerts,
      checkIn,
      common,
      items,
      photos,
      privacy,
      profile,
      queue,
      report,
      submit,
    } = app.words;
    const inspect = inspector(app, testInfo);
    const visitAndLeave = async (button, landmark, exit) => {
      await app.tap(button);
      await inspect(landmark);
      await app.tap(exit);
    };

    await inspect(app.button(auth.signIn));
    await app.signIn(tech, temporaryPassword);
    await inspect(app.button(auth.savePassword));
    await app.setPassword('my own password');
    await expect(app.row(record.caseNo)).toBeVisible();
    await app.setStandIns({ airplane: 'on' });
    await app.openCase(record);
    await visitAndLeave(submit.action, app.dialog(submit.blockedTitle), common.dismiss);
    await visitAndLeave(checkIn.action, app.button(checkIn.confirm), checkIn.confirm);
    await visitAndLeave(photos.sources.camera, app.button(photos.zoomIn), common.save);
    await inspect(app.button(submit.action));
    await visitAndLeave(
      photos.numbered.replace('{{number}}', '1'),
      app.button(photos.zoomIn),
      common.back,
    );
    await visitAndLeave(items.presets.moisture, app.button(common.saveAndNext), common.dismiss);
    await visitAndLeave(items.add, app.field(items.label), common.back);
    await visitAndLeave(report.writeFindings, app.button(common.save), common.back);
    await visitAndLeave(app.words.signOff.again, app.button(common.clear), common.back);
    await visitAndLeave(report.action, app.button(report.getPdf), common.dismiss);
    await app.tap(common.back);
    await inspect(app.row(record.caseNo));
    await app.tab(alerts.title).click();
    await inspect(app.heading(alerts.title));
    await app.tab(profile.title).click();
    await inspect(app.button(queue.retryAll));
    await visitAndLeave(privacy.title, app.text(privacy.lead), common.back);
  });

  test(`an administrator’s screens suit everyone, in ${language}`, async ({
    firm,
    open,
  }, testInfo) => {
    await firm.caseIn('assigned', fields);
    const record = await firm.caseIn('submitted', fields);
    const app = await open.phone(firm.admin, small);
    const {
      alerts,
      auth,
      caseDetail,
      caseForm,
      cases,
      common,
      company,
      importer,
      office,
      profile,
      staff,
    } = app.words;
    const inspect = inspector(app, testInfo);

    await inspect(app.text(cases.urgent));
    await app.chip(cases.views.toReview).click();
    await app.openCase(record);
    await inspect(app.button(caseDetail.close));
    await app.tap(caseDetail.reassign);
    await inspect(app.field(cases.assignee));
    await app.tap(common.dismiss);
    await app.tap(common.back);
    await app.tap(caseForm.newTitle);
    await app.row(caseForm.more).click();
    await app.tap(caseForm.saveDraft);
    await inspect(app.page.getByRole('alert'));
    await app.tap(common.back);

    await app.tap(office.spreadsheets);
    await app.row(office.importCases).click();
    await app
      .field(importer.paste)
      .fill(`Address\tDue\n${fields.siteAddress}\t1/3/2099\nRoad\tsoon`);
    await inspect(app.button(importer.preview));
    await app.tap(importer.preview);
    await inspect(app.heading(importer.rows));
    await app.tap(common.back);
    await expect(app.field(importer.paste)).toBeVisible();
    await app.tap(common.back);

    await app.tab(office.overview).click();
    await inspect(app.heading(office.workload));
    await app.tab(alerts.title).click();
    await inspect(app.row(record.caseNo));
    await app.tab(profile.title).click();
    await app.tap(company.title);
    await inspect(app.field(company.nameEn));
    await app.tap(common.back);
    await app.tab(staff.title).click();
    await inspect(app.row('Tom Tsang'));
    await app.tap(staff.add);
    await inspect(app.button(staff.create));
    await app.field(staff.name).fill('陳大文');
    await app.field(auth.email).fill('a.rather.long.address@building-services.firm.test');
    await app.tap(staff.create);
    await inspect(app.button(staff.copy));
  });
}

test('the desk suits everyone', async ({ firm, open }, testInfo) => {
  const record = await firm.caseIn('submitted');
  const app = await open.desk(firm.admin);
  const inspect = inspector(app, testInfo);
  await app.openCase(record);
  await app.tap('Select cases');
  await inspect(app.button('Select all shown'));
  await app.tap('Return');
  await inspect(app.field('Comment'));
});
