import { ApiError } from './ApiError.js';
import { errorText } from './i18n';
import { readyFile } from './pickFile';

const MOST_NAMED = 3;

/** `{ files, refusal }`: the files that can be kept, and a text that names the others and says why. */
export async function readyFiles(given, options) {
  const files = [];
  const refusals = [];
  // One at a time, since an opened photo takes tens of megabytes.
  for (const file of given) {
    try {
      files.push(await readyFile(file, options));
    } catch (error) {
      const known = error instanceof ApiError ? error : { reason: 'file_unreadable' };
      refusals.push(`${file.name}: ${errorText(known)}`);
    }
  }
  const more = refusals.length - MOST_NAMED;
  const rest = more > 0 ? [errorText({ reason: 'more_left_out', params: { more } })] : [];
  return { files, refusal: [...refusals.slice(0, MOST_NAMED), ...rest].join('\n') };
}
