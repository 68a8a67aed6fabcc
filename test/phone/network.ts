import { Refusal } from '../../domain/errors';
import { refusalReply, replyOf } from '../memoryServer';
import { never } from '../support/time';

/* A fate is what becomes of one request. `deliver` hands it to the server and gives the reply. */
export const arrives = deliver => deliver();
export const requestLost = never;
export const replyLost = deliver => deliver().then(never);
export const noRoute = () => Promise.reject(new Error('Network Error'));
export const replyCutOff = deliver => deliver().then(noRoute);
export const foreignPage = status => () => replyOf(status, 'text/html', '<h1>Free Wi-Fi</h1>');
export const foreignJson = status => () => replyOf(status, 'application/json', {});
export const refusedWith = code => () => refusalReply(new Refusal(code));

function responseFor({ responseType }, { status, headers, body }) {
  const content = typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body);
  const data = responseType === 'arraybuffer' ? Buffer.from(content) : content.toString();
  return { status, headers: { 'content-type': headers.get('content-type') }, data };
}

/** One phone's way to a backend, as an axios adapter. It logs each request and deals its fate. */
export function newNetwork(backend, time) {
  const network = {
    requests: [],
    fate: arrives,
    matching: pattern => network.requests.filter(({ line }) => pattern.test(line)),

    /** From now on, requests whose `METHOD /path` matches meet this fate. The rest arrive. */
    deal(fate, pattern = /./) {
      network.fate = (deliver, request) =>
        (pattern.test(request.line) ? fate : arrives)(deliver, request);
    },

    adapter(config) {
      const method = config.method.toUpperCase();
      const params = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
      const path = params.length > 0 ? `${config.url}?${new URLSearchParams(params)}` : config.url;
      const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const headers = Object.fromEntries(
        ['authorization', 'idempotency-key']
          .map(name => [name, config.headers.get(name)])
          .filter(([, value]) => value),
      );
      const request = { line: `${method} ${config.url}`, at: time.now(), body, headers, config };
      network.requests.push(request);
      return new Promise((resolve, reject) => {
        config.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        Promise.resolve(network.fate(() => backend.send(method, path, body, headers), request))
          .then(reply => responseFor(config, reply))
          .then(resolve, reject);
      });
    },
  };
  return network;
}
