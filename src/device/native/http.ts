import axios, { type AxiosAdapter } from 'axios';
import { MINUTE } from '../../../domain/dates';
import { foreground } from './foreground';

// Android stops JavaScript's timers behind other apps, and our deadlines with them. This limit is
// kept by the system, so a stalled request has let go of its entry by the next background fetch.
const LONGEST_BACKGROUND_REQUEST = 10 * MINUTE;

const send = axios.getAdapter('xhr');

export const http: AxiosAdapter = config =>
  send(foreground.get() ? config : { ...config, timeout: LONGEST_BACKGROUND_REQUEST });
