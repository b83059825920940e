import { later, MINUTE } from './time.js';

export const UNDO_WITHIN = 5 * MINUTE;

/** The parties whose steps can be taken back. */
export const SERVING_PARTIES = ['provider', 'mechanic'];

/**
 * `{ status, until }`, the status that a job would go back to, while one of these parties may take
 * back its last step; otherwise null. A step can be taken back while it holds what it `replaced`.
 */
export function undoOf(steps, parties, now) {
  const { at, by, replaced } = steps.at(-1);
  const until = later(at, UNDO_WITHIN);
  const isTheirs = parties.includes(by) || parties.includes('provider');
  return replaced && isTheirs && now < until ? { status: steps.at(-2).status, until } : null;
}

/** The steps, none of which can be taken back any more. */
export const finalSteps = (steps) => steps.map(({ replaced, ...step }) => step);
