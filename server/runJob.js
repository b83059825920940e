import { Refusal } from '../domain/refusal.js';

/** A job needed more time or memory than its lane allows. A job may throw this itself. */
export class TooHeavy extends Error {
  name = 'TooHeavy';
}

/** A worker thread's entry. An error loses its class between threads, so ours go as data. */
export default async function runJob({ module, name, input }) {
  try {
    return { value: await (await import(module))[name](input) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { ...error } };
    if (error instanceof TooHeavy) return { isTooHeavy: true };
    throw error;
  }
}
