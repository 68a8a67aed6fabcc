import { hash } from 'node:crypto';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { openCase } from '../support/firm';
import { photoForm, photoMeta, seepageLocation } from '../support/inputs';
import { inkOnWall, MARKS, near, plainWall } from '../support/markedPhoto';
import { useFirm } from '../support/useFirm';

const firm = useFirm();
const location = seepageLocation();

async function archiveOf(photos, bytes?, query = '') {
  const { id, caseNo } = await openCase(firm.admin, { assigneeId: firm.tech.id });
  await ok(firm.tech.post(`/cases/${id}/items`, location));
  for (const [index, fields] of photos.entries()) {
    const meta = photoMeta({ takenAt: `2026-01-04T16:0${index}:00.000Z`, ...fields });
    await ok(firm.tech.post(`/cases/${id}/photos`, await photoForm(meta, bytes)));
  }
  const { 'photos.csv': csv, ...files } = unzipSync(
    await ok(firm.tech.get(`/cases/${id}/photos.zip${query}`)),
  );
  const list = Papa.parse(Buffer.from(csv).toString(), { header: true, skipEmptyLines: true });
  return { caseNo, files, rows: list.data, headings: list.meta.fields };
}

test('it holds each photo untouched, a marked copy where there are marks, and a list', async () => {
  const wall = await plainWall(1200, 900);
  const { caseNo, files, rows } = await archiveOf(
    [{ annotations: MARKS, itemId: location.id }, { source: 'library', caption: '近𨋢槽' }, {}],
    wall,
  );
  const names = [
    `unmarked/${caseNo}_01_2026-01-05_Bathroom-ceiling.jpg`,
    `marked/${caseNo}_01_2026-01-05_Bathroom-ceiling_marked.jpg`,
    `unmarked/${caseNo}_02_2026-01-05_近𨋢槽.jpg`,
    `unmarked/${caseNo}_03_2026-01-05.jpg`,
  ];
  expect(Object.keys(files)).toEqual(names);
  expect(wall.equals(files[names[0]])).toBe(true);
  expect(rows).toMatchObject(
    names.map(name => ({ File: name, 'SHA-256': hash('sha256', files[name]) })),
  );
  expect(rows[2]).toMatchObject({
    'Time (Hong Kong)': '2026-01-05 00:01',
    'Time (UTC)': '2026-01-04T16:01:00.000Z',
    Source: 'library',
  });

  const pixels = { data: await sharp(files[names[1]]).ensureAlpha().raw().toBuffer(), width: 1200 };
  expect(inkOnWall(pixels, 'red')).toEqual(near({ x: 0.25, y: 0.4, width: 0.3, height: 0.4 }));
  expect(inkOnWall(pixels, 'yellow')).toEqual(
    near({ x: 0.7, y: 0.75, width: 0.165, height: 0.07 }),
  );
});

test('what users type stays text, in file names and in the list', async () => {
  const captions = ['../../etc/passwd', 'C:\\a<b>|"?*\u202Egpj.exe', '=1+1\nA', '𨋢'.repeat(200)];
  const markup = { ...MARKS[1], value: '"/><image href="x"/>&' };
  const { files, rows } = await archiveOf(
    captions.map(caption => ({ caption, annotations: [markup] })),
  );
  expect(Object.keys(files)).toHaveLength(8);
  for (const name of Object.keys(files)) {
    expect(name).toMatch(/^(un)?marked\/[\w𨋢-]+\.jpg$/u);
    expect(Buffer.byteLength(name)).toBeLessThan(255);
  }
  expect(rows[4].Caption).toBe("'=1+1 A");
});

test('a case without photos gives only the list, in the language asked for', async () => {
  const { files, rows, headings } = await archiveOf([], undefined, '?lang=zh-HK');
  expect([files, rows]).toEqual([{}, []]);
  expect(headings).toContain('來源');
});
