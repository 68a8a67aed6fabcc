import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import axios, { type AxiosProgressEvent, type AxiosResponse, type Method } from 'axios';
import { SECOND } from '../../domain/dates';
import { errorReplySchema } from '../../domain/errors';
import type { CoreDevice } from '../device';
import { Failure, localFailure } from './failure';

export const PATIENCE = 10 * SECOND;
const REPLY_TO_UPLOAD_PATIENCE = 60 * SECOND;

export interface Call {
  method?: Method;
  url: string;
  params?: object;
  data?: unknown;
  /** The idempotency key. */
  key?: string;
  /** How long to wait with no sign of life. A slow link that keeps moving is never cut off. */
  patience?: number;
  signal?: AbortSignal;
  onUploadProgress?: (fraction: number) => void;
  onDownloadProgress?: (bytes: number) => void;
  /** Asks for a file rather than JSON. */
  fileType?: string;
}

export interface Link {
  device: Pick<CoreDevice, 'http' | 'clock'>;
  serverUrl: string;
  language: () => string;
}

async function transmit({ device, serverUrl, language }: Link, call: Call, token?: string) {
  const { method, url, params, data, key, fileType, signal, patience = PATIENCE } = call;
  const controller = new AbortController();
  const abort = () => controller.abort();
  let cancelDeadline = device.clock.after(patience, abort);
  let isOver = false;
  const extendDeadline = (delay: number) => {
    cancelDeadline();
    if (!isOver) cancelDeadline = device.clock.after(delay, abort);
  };
  const onUploadProgress = ({ progress = 0 }: AxiosProgressEvent) => {
    extendDeadline(progress < 1 ? patience : Math.max(patience, REPLY_TO_UPLOAD_PATIENCE));
    if (!isOver) call.onUploadProgress?.(progress);
  };
  const onDownloadProgress = ({ loaded }: AxiosProgressEvent) => {
    extendDeadline(patience);
    call.onDownloadProgress?.(loaded);
  };

  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    return await axios.request<unknown>({
      adapter: device.http,
      baseURL: serverUrl,
      method,
      url,
      params,
      data,
      headers: {
        'Accept-Language': language(),
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': key,
        // Left unset, axios would label a phone's form as URL-encoded. The boundary is added later.
        ...(data instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
      },
      responseType: fileType ? 'arraybuffer' : undefined,
      signal: controller.signal,
      validateStatus: null,
      onDownloadProgress,
      ...(data instanceof FormData && { onUploadProgress }),
    });
  } catch {
    throw localFailure('unreachable');
  } finally {
    isOver = true;
    cancelDeadline();
    signal?.removeEventListener('abort', abort);
  }
}

function jsonIn(bytes: Uint8Array<ArrayBuffer>): unknown {
  try {
    return JSON.parse(utf8toStringLoose(bytes));
  } catch {
    return undefined;
  }
}

/** Thrown for our own server's 401 and 403, and for nobody else's. */
export class AccessFailure extends Failure {}

/** A Wi-Fi portal can answer with any status, so only a reply in our own shape is a verdict. */
function failureFor({ status }: AxiosResponse, body: unknown) {
  const reply = errorReplySchema.safeParse(body).data;
  if (!reply || status < 400) {
    const tooLarge = { code: 'too_large', message: 'too_large' };
    return status === 413 ? new Failure(tooLarge) : localFailure('unreachable');
  }
  if (status === 401 || status === 403) return new AccessFailure(reply);
  return new Failure(reply, status >= 500 || status === 408 || status === 429);
}

export interface ReplyShape<Reply> {
  safeParse(body: unknown): { data?: Reply };
}

export const FILE_BYTES: ReplyShape<Uint8Array<ArrayBuffer>> = {
  safeParse: body => (body instanceof Uint8Array ? { data: body as Uint8Array<ArrayBuffer> } : {}),
};

/** One request and its checked reply. Throws a `Failure`. */
export async function exchange<Reply>(
  link: Link,
  call: Call,
  shape: ReplyShape<Reply>,
  token?: string,
): Promise<Reply> {
  const response = await transmit(link, call, token);
  const succeeded = response.status >= 200 && response.status < 300;
  let body = response.data;
  if (call.fileType) {
    const bytes = new Uint8Array(body as ArrayBuffer);
    const isFile = String(response.headers['content-type']).startsWith(call.fileType);
    body = succeeded && isFile ? bytes : jsonIn(bytes);
  }
  const reply = succeeded ? shape.safeParse(body).data : undefined;
  if (reply === undefined) throw failureFor(response, body);
  return reply;
}
