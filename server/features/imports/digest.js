import { createHash } from 'node:crypto';

/** Enough to know a value again, without keeping what its owner may since have deleted. */
export const digestOf = (value) =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 12);
