import { fileTypeFromBuffer } from 'file-type';
import { FILE_TYPES } from '../../../domain/files.js';
import { Refusal } from '../../../domain/refusal.js';

/** What to store for an upload, judged by its content: `{ type, bytes, previews, previewProblem }`. */
export async function inspectUpload(app, bytes) {
  const type = (await fileTypeFromBuffer(bytes))?.mime;
  if (!FILE_TYPES.includes(type)) throw new Refusal(415, 'file_type');
  return { type, bytes, previews: [], previewProblem: null };
}
