import { expect, test } from './support/fixtures';

const SHUTTER_AND_CONFIRM = 2;

function isWithinReach(control) {
  const { x, y, width, height } = control.getBoundingClientRect();
  return control.contains(control.ownerDocument.elementFromPoint(x + width / 2, y + height / 2));
}

/** Counts as a technician would. Scrolling to a control is a drag, and so a tap. */
function countTaps(app) {
  const counter = {
    total: 0,
    async tap(...names) {
      for (const name of names) {
        await expect(app.button(name)).toBeEnabled();
        await expect.poll(() => app.button(name).evaluate(isWithinReach)).toBe(true);
        await app.tap(name);
        counter.total += 1;
      }
    },
    async scrollTo(name) {
      await app.button(name).evaluate(control => control.scrollIntoView());
      counter.total += 1;
    },
    async checkIn() {
      await counter.tap(/^C-/, 'Check in', 'Confirm');
      // The page moves on to the photos and items by itself.
      await expect.poll(() => app.button('Write findings').evaluate(isWithinReach)).toBe(true);
    },
    async shoot(button) {
      await counter.tap(button);
      await expect(app.button('Save')).toBeEnabled();
      counter.total += SHUTTER_AND_CONFIRM;
    },
    async mark() {
      await app.drag('Photo to mark', [0, 0], [40, 30]);
      counter.total += 1;
    },
    async typeDigits(digits) {
      await expect(app.field('Value (%)')).toHaveValue('');
      await expect(app.field('Value (%)')).toBeFocused();
      await app.page.keyboard.type(digits);
    },
  };
  return counter;
}

for (const [name, limit, readings] of [
  ['the shortest visit', 11, []],
  ['a visit with one moisture reading', 13, ['28']],
]) {
  test(`${name} takes at most ${limit} taps`, async ({ firm, open }) => {
    const record = await firm.caseIn('assigned');
    const taps = countTaps(await open.phone(firm.tech));
    await taps.checkIn();
    await taps.shoot('Camera');
    await taps.tap('Save', 'Inspected today', 'Bathroom', 'Ceiling');
    for (const value of readings) {
      await taps.tap('Moisture %');
      await taps.typeDigits(value);
      await taps.tap('Save');
    }
    await taps.tap('Submit');

    expect(taps.total).toBeLessThanOrEqual(limit);
    const items = [
      {},
      { seepageLocation: 'Bathroom ceiling' },
      ...readings.map(() => ({ readingValue: 28 })),
    ];
    await expect.poll(() => firm.stored(record)).toMatchObject({ status: 'submitted', items });
  });
}

test('30 photos, 8 marked, 6 readings and 2 locations take at most 123 taps', async ({
  firm,
  open,
}) => {
  const record = await firm.caseIn('assigned');
  const taps = countTaps(await open.phone(firm.tech));
  await taps.checkIn();
  for (let photo = 0; photo < 30; photo += 1) {
    await taps.shoot(photo === 0 ? 'Camera' : 'Save and next');
    if (photo < 8) await taps.mark();
  }
  await taps.tap('Save');
  await taps.scrollTo('Photo 16');
  await taps.scrollTo('Add item');
  await taps.tap('Inspected today', 'Bathroom', 'Ceiling', 'Kitchen', 'Wall', 'Moisture %');
  for (let reading = 1; reading <= 6; reading += 1) {
    await taps.typeDigits(`3${reading}`);
    await taps.tap(reading < 6 ? 'Save and next' : 'Save');
  }
  await taps.tap('Submit');

  expect(taps.total).toBe(117);
  await expect.poll(() => firm.stored(record)).toMatchObject({ status: 'submitted' });
  const { photos, items } = await firm.stored(record);
  expect(photos.map(photo => photo.annotations.length).join('')).toBe(
    '1'.repeat(8) + '0'.repeat(22),
  );
  expect(items.slice(3).map(item => `${item.readingLabel} ${item.readingValue}`)).toEqual(
    [1, 2, 3, 4, 5, 6].map(number => `Moisture point ${number} 3${number}`),
  );
});
