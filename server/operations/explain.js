import { Refusal } from '../../domain/refusal.js';
import { ConfigError } from '../config.js';
import { isDiskFull, isUnavailable } from '../database/portable.js';
import { PlacesFileError } from '../features/places/readPlacesCsv.js';
import { textsIn } from '../texts.js';

/** What to print for the operator: a sentence, or for a fault of the code the error with its stack. */
export function explain(error) {
  if (error instanceof Refusal) return textsIn('en')(`errors.${error.reason}`);
  if (error instanceof ConfigError || error instanceof PlacesFileError) return error.message;
  const cause = error.message || error.code;
  if (isDiskFull(error)) return `The disk is full (${cause}).`;
  if (error.severity || /^SQLITE_/.test(error.code)) return `The database failed: ${cause}`;
  if (isUnavailable(error) || error.syscall === 'getaddrinfo') {
    return `Cannot reach the database (${cause}).`;
  }
  return error.syscall ? cause : error;
}
