import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MAX_LOGO_BYTES } from '../../domain/schemas/company';
import { ok } from '../support/client';
import { COMPANY, logoForm } from '../support/company';
import { picture, withKey } from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

const save = (fields, headers?) => firm.admin.send('PUT', '/company', fields, headers);

test('an administrator fills in the details, and every member of staff reads them', async () => {
  expect((await ok(firm.tech.get('/company'))).company).toMatchObject({ nameEn: '', phone: '' });
  const saved = await ok(save({ ...COMPANY, nameEn: ` ${COMPANY.nameEn} ` }));
  expect(saved).toEqual({ company: { ...COMPANY, logoKey: null } });
  expect(await ok(firm.tech.get('/company'))).toEqual(saved);
});

test.each([
  ['PUT', '/company'],
  ['POST', '/company/logo'],
  ['DELETE', '/company/logo'],
])('%s %s is for administrators', async (method, path) => {
  expect((await firm.tech.send(method, path)).body.code).toBe('wrong_role');
  expect((await firm.nobody.get(path)).status).toBe(401);
});

test('one name is enough, but not none', async () => {
  expect((await save({ ...COMPANY, nameEn: '' })).status).toBe(200);
  const { body } = await save({ ...COMPANY, nameEn: ' ', nameZh: '', phone: 'ask' });
  expect(Object.keys(body.fields).sort()).toEqual(['nameEn', 'phone']);
});

test('a replayed save does not undo a later one', async () => {
  const key = withKey();
  await ok(save(COMPANY, key));
  await ok(save({ ...COMPANY, phone: '2999 0000' }));
  expect((await ok(save(COMPANY, key))).company.phone).toBe('2999 0000');
});

test.each(['jpeg', 'png', 'webp'])('a %s logo is shrunk, served and removed', async format => {
  const { admin, tech } = firm;
  const upload = await picture(1800, 600).toFormat(format).toBuffer();
  expect((await ok(admin.post('/company/logo', logoForm(upload)))).company.logoKey).toBeTruthy();
  const served = await sharp(await ok(tech.get('/company/logo'))).metadata();
  expect(served).toMatchObject({ format: 'png', width: 720, height: 240, hasAlpha: false });

  expect((await ok(admin.delete('/company/logo'))).company.logoKey).toBeNull();
  expect((await tech.get('/company/logo')).status).toBe(404);
});

test('a file that is no logo is refused, and the old logo stays', async () => {
  const post = bytes => firm.admin.post('/company/logo', logoForm(bytes));
  const png = await picture(400, 400).png().toBuffer();
  const before = await ok(post(png));

  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  expect((await post(svg)).status).toBe(415);
  expect((await post(png.subarray(0, png.length / 2))).status).toBe(415);
  expect((await post(Buffer.alloc(MAX_LOGO_BYTES + 1))).status).toBe(413);
  expect(await ok(firm.admin.get('/company'))).toEqual(before);
});
