import { describe, expect, test } from 'vitest';
import { createTapRelay, notificationFor } from './notifications';

const newCase = { id: 'n1', title: 'New case', body: 'C-2024-0153', caseId: 'c1', silent: false };
const summary = { ...newCase, id: 'summary', caseId: null };

test('a silent message has no sound on iOS and a channel of its own on Android', () => {
  const loud = notificationFor(newCase);
  const silent = notificationFor({ ...newCase, silent: true });
  expect([loud.ios.sound, silent.ios.sound]).toEqual(['default', undefined]);
  expect([loud.android.channelId, silent.android.channelId]).toEqual(['alerts', 'reminders']);
});

test('a summary carries no data', () => {
  expect(notificationFor(summary)).not.toHaveProperty('data');
});

describe('taps', () => {
  function listenTo(taps) {
    const opened = [];
    return { opened, stop: taps.subscribe(({ caseId }) => opened.push(caseId)) };
  }

  test('one that launched the app waits for a listener, and opens its case once', () => {
    const taps = createTapRelay();
    taps.tapped(notificationFor(newCase));
    const first = listenTo(taps);
    taps.tapped(notificationFor(newCase));
    first.stop();
    expect(first.opened).toEqual(['c1']);
    expect(listenTo(taps).opened).toEqual([]);
  });

  test('a notification that is shown again can be tapped again', () => {
    const taps = createTapRelay();
    const { opened } = listenTo(taps);
    taps.tapped(notificationFor(summary));
    taps.shown(summary.id);
    taps.tapped(notificationFor(summary));
    expect(opened).toEqual([null, null]);
  });

  test('a launch from the home screen opens nothing', () => {
    const taps = createTapRelay();
    taps.tapped(undefined);
    expect(listenTo(taps).opened).toEqual([]);
  });
});
