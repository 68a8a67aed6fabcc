import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

/** Resolves once the server has taken the request up. The caller sends `body` at its own pace. */
export async function beginRequest(url, accessToken, form?) {
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const outgoing = request(url, {
    method: form ? 'POST' : 'GET',
    headers: {
      ...Object.fromEntries(encoded.headers),
      authorization: `Bearer ${accessToken}`,
      'content-length': body.length,
      expect: '100-continue',
    },
  });
  const reply = once(outgoing, 'response')
    .then(async ([response]) => ({ status: response.statusCode, body: await json(response) }))
    .catch(error => ({ error }));
  await once(outgoing, 'continue');
  return { outgoing, body, reply };
}
