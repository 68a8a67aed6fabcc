import sharp from 'sharp';
import { DAY } from '../../domain/dates';
import { ok } from '../support/client';
import { dayFromToday, picture, reading, stamp } from '../support/inputs';
import { expect, test } from './support/fixtures';

test('the item editor names each fault, keeps what was typed and links photos', async ({
  visit,
}) => {
  const { app, stored } = await visit('in_progress');
  await app.tap('Add item');
  await app.radio('Inspection date').click();
  await app.field('Date').fill(dayFromToday(2));
  await app.tap('Save');
  await app.sees('The inspection date may not be in the future');

  await app.radio('Reading').click();
  await app.field('Label').fill('𨋢'.repeat(41));
  await app.field('Value').fill('0x10');
  await app.tap('Save');
  await app.sees('Use at most 40 characters');
  await app.sees('Enter a number, such as 28 or -3.5');
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.field('Value')).toHaveValue('0x10');

  await app.field('Label').fill('Crack width');
  await app.field('Value').fill(' ０．３ ');
  await app.tap('Change sign');
  await app.chip('> More than').click();
  await app.field('Unit').selectOption('Other');
  await app.field('Name of the unit').fill('mm');
  await app.chip('Photo 1').click();
  await app.tap('Save');
  await expect(app.row('Crack width')).toContainText('>-0.3 mm1 photo');
  await expect.poll(stored).toMatchObject({ photos: [{ itemId: expect.any(String) }] });

  await app.row('Crack width').click();
  await app.tap('Delete item');
  await app.tap('Delete');
  await expect.poll(stored).toMatchObject({ items: [{}, {}], photos: [{ itemId: null }] });
});

test('a later visit repeats the last one’s points and shows how they moved', async ({
  firm,
  visit,
}) => {
  const { app, record, stored } = await visit('assigned');
  const earlier = [
    { readingLabel: 'By the pipe', readingValue: 48, readingType: 'moisture' },
    { readingLabel: 'Air humidity', readingValue: 80 },
  ];
  for (const [index, fields] of earlier.entries()) {
    await ok(
      firm.tech.post(
        `/cases/${record.id}/items`,
        reading({ ...fields, updatedAt: stamp(index - 7 * DAY) }),
      ),
    );
  }
  await expect(app.row('Air humidity')).not.toContainText('High');
  await expect(app.row('By the pipe')).toContainText('High');

  await app.tap('Repeat last visit');
  await app.field('Value (%)').fill('30.5');
  await app.tap('Save and next');
  await app.sees('Last time 80% · 2 of 2');
  await app.field('Value (%)').fill('85');
  await app.tap('Save');
  await app.sees('Saved · Air humidity: 85%');
  await app.tap('Undo');
  await app.sees('Visit 2 · Today');
  await app.sees('Down 17.5 from 48%');
  await expect.poll(stored).toMatchObject({
    tombstones: [{}],
    items: [
      ...earlier,
      { readingLabel: 'By the pipe', readingValue: 30.5, readingType: 'moisture' },
    ],
  });
});

/** A picture that is dark in its top left corner once it has been turned upright. */
async function turned(orientation) {
  const corner = { create: { width: 100, height: 100, channels: 3, background: 'black' } };
  const upright = await picture(400, 200)
    .composite([{ input: corner, top: 0, left: 0 }])
    .png()
    .toBuffer();
  const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await sharp(upright).withMetadata({ orientation: inverse }).jpeg().toBuffer();
  const pixels = await sharp(tagged).autoOrient().png().toBuffer();
  const buffer = await sharp(pixels).withMetadata({ orientation }).jpeg().toBuffer();
  return { name: `${orientation}.jpg`, mimeType: 'image/jpeg', buffer };
}

test('library photos in all eight orientations arrive upright, and are marked later', async ({
  firm,
  visit,
}) => {
  const { app, stored } = await visit('assigned');
  const files = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(turned));
  await app.choose('Library', [
    ...files,
    { name: 'x.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no') },
  ]);
  await app.sees(/^1 file is not a picture/);
  await expect
    .poll(stored)
    .toMatchObject({ photos: files.map(() => ({ width: 400, height: 200 })) });
  for (const { objectKey } of (await stored()).photos) {
    const [red] = await sharp(await ok(firm.tech.get(`/photos/${objectKey}`)))
      .raw()
      .toBuffer();
    expect(red).toBeLessThan(30);
  }

  await app.tap('Photo 1');
  await app.tap('Annotate');
  await app.drag('Photo to mark', [0, 0], [39, 0]);
  await app.drag('Photo to mark', [-120, 0], [-100, 0]);
  await app.radio('Move').click();
  await app.drag('Photo to mark', [-120, 0], [-120, 0]);
  await app.tap('Delete mark');
  await app.tap('Zoom in');
  await app.drag('Photo to mark', [0, 0], [78, 0]);
  await app.tap('Caption');
  await app.field('Caption').fill('Above the door');
  await app.tap('Done');
  await app.tap('Save and next');
  await expect(app.button('Clear')).toBeDisabled();
  await app.drag('Photo to mark', [0, 0], [39, 0]);
  await app.tap('Cancel');
  await app.tap('Discard');

  await app.tap('Photo 3');
  await app.tap('Delete photo');
  await app.tap('Delete');
  await expect.poll(async () => (await stored()).photos.length).toBe(7);
  expect((await stored()).photos.slice(0, 2)).toMatchObject([
    { caption: 'Above the door', annotations: [{ cx: expect.closeTo(0.6, 2) }] },
    { annotations: [] },
  ]);
});

test('a refused camera leads to Settings, and Cancel discards a photo after asking', async ({
  visit,
}) => {
  const { app } = await visit('assigned', { standIns: { camera: 'refused' } });
  await app.tap('Camera');
  await app.sees(/^Tidemark needs the camera/);
  for (const step of ['Open Settings', 'Camera', 'Cancel']) await app.tap(step);
  await app.sees('Discard this photo?');
  await app.tap('Discard');
  await app.sees('0 / 60');
});

test('a poor fix is noted, and with the switch off no position is sent', async ({ visit }) => {
  const { app, stored } = await visit('assigned', { standIns: { location: 'poor' } });
  await app.tap('Check in');
  await app.tap('Confirm');
  await app.sees('22.31931, 114.16936 ±350 m · low accuracy');
  await expect.poll(stored).toMatchObject({ checkIns: [{ lowAccuracy: true }] });

  await app.tap('Check in again');
  await app.sees(/^Location found/);
  await app.page.getByRole('switch').click();
  const [request] = await Promise.all([app.page.waitForRequest(/checkins/), app.tap('Confirm')]);
  expect(request.postData()).not.toContain('22.3');
  await expect.poll(stored).toMatchObject({ checkIns: [{}, { locationStatus: 'unavailable' }] });
});

test('findings, a note and a signature queue offline, and the report waits for them', async ({
  visit,
}) => {
  const { app, record, stored } = await visit('in_progress');
  await app.setStandIns({ airplane: 'on' });
  await app.tap('Write findings');
  await app.field('Findings').fill('Failed membrane above');
  await app.tap('Save');
  await app.tap('Add note');
  await app.field('Note').fill('Bring a ladder');
  await app.tap('Dismiss');
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.tap('Get signature');
  await app.field('Occupant’s name').fill('李太');
  await app.tap('Save');
  await app.sees('This is required');
  await app.drag('Signature', [-80, 10], [60, -20]);
  await app.tap('Save');

  await app.tap('Report');
  await app.sees(/^This needs a connection/);
  await app.sees(/^3 uploads are still waiting/);
  await app.setStandIns({ airplane: 'off' });
  await expect(app.text(/still waiting/)).toHaveCount(0);
  expect(await stored()).toMatchObject({
    findings: 'Failed membrane above',
    notes: [{ text: 'Bring a ladder' }],
    signOff: { name: '李太' },
  });
  await app.radio('繁體中文').click();
  const { name, bytes } = await app.download('Get the PDF');
  expect([name, bytes.toString('latin1', 0, 4)]).toEqual([`${record.caseNo}-zh-HK.pdf`, '%PDF']);

  await expect(app.text('The record has changed since it was signed')).toHaveCount(0);
  await app.tap('Inspected today');
  await app.sees('The record has changed since it was signed');
});
