import { expect, test } from 'vitest';
import { picturesFrom } from './pickerResults';

async function resize(uri) {
  if (uri.includes('broken')) throw new Error('Unable to load source image from path');
  return { uri: uri.replace('picked', 'resized'), width: 1536, height: 2048 };
}

const asset = name => ({ uri: `file:///picked/${name}`, width: 4032, height: 3024 });

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ assets: [] }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'failed'],
])('%j is %s', async (response, status) => {
  expect(await picturesFrom(response, resize)).toEqual({ status });
});

test("pictures keep their order and take the resizer's size, and bad files are counted", async () => {
  const assets = [asset('b.jpg'), asset('broken.jpg'), {}, asset('a.jpg')];
  expect(await picturesFrom({ assets }, resize)).toEqual({
    status: 'picked',
    pictures: [
      { uri: 'file:///resized/b.jpg', width: 1536, height: 2048 },
      { uri: 'file:///resized/a.jpg', width: 1536, height: 2048 },
    ],
    unreadable: 2,
  });
});

test('one picture is finished before the next is opened', async () => {
  const steps = [];
  await picturesFrom({ assets: [asset('a.jpg'), asset('b.jpg')] }, uri => {
    steps.push('open');
    return resize(uri).finally(() => steps.push('close'));
  });
  expect(steps).toEqual(['open', 'close', 'open', 'close']);
});
