import { expect, test } from 'vitest';
import { CHANGE_ROUTES } from '../../domain/changeRoutes';
import { ok } from '../support/client';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

const schemaOf = ({ content }, type = 'application/json') => content[type].schema;

test('anyone can read what the routes’ own schemas say', async () => {
  const { paths, security } = await ok(firm.nobody.get('/openapi.json'));
  for (const { method, path } of Object.values(CHANGE_ROUTES)) {
    const { responses, parameters } = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(schemaOf(responses[200]).properties.case.required).toContain('caseNo');
    expect(schemaOf(responses.default).required).toEqual(['code', 'message']);
    expect(parameters).toContainEqual(expect.objectContaining({ name: 'idempotency-key' }));
  }
  expect(schemaOf(paths['/cases'].post.requestBody)).toMatchObject({
    required: ['siteAddress', 'dueDate', 'id'],
    properties: { siteAddress: { maxLength: 300 } },
  });
  expect(
    schemaOf(paths['/cases/{id}/photos'].post.requestBody, 'multipart/form-data'),
  ).toMatchObject({
    properties: { file: { format: 'binary' }, meta: { properties: { takenAt: {} } } },
  });
  expect(Object.keys(paths['/photos/{key}'].get.responses[200].content)).toEqual(['image/jpeg']);
  expect(paths['/auth/logout'].post.responses[204]).not.toHaveProperty('content');
  expect([security, paths['/auth/login'].post.security]).toEqual([[{ accessToken: [] }], []]);
});
