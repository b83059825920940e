import { ApiError } from './ApiError.js';

/** How long a person waits before being told to try again. */
export const TIMEOUT_MS = 15_000;
/** For requests that must get through on a slow line, also after that message. */
export const SLOW_LINE_TIMEOUT_MS = 60_000;

/** Rejects with `timeout` after `ms`, while `work` itself goes on. */
export function inTime(work, ms = TIMEOUT_MS) {
  let timer;
  const lateness = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new ApiError({ reason: 'timeout' })), ms);
  });
  return Promise.race([work, lateness]).finally(() => clearTimeout(timer));
}
