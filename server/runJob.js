import { Refusal } from '../domain/refusal.js';

/** A worker thread's entry. An error loses its own fields between threads, so a Refusal goes as data. */
export default async function runJob({ module, name, input }) {
  try {
    return { value: await (await import(module))[name](input) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { ...error } };
    throw error;
  }
}
