import { PDF, typeOfContent } from '../../../domain/fileContent.js';
import { FILE_TYPES } from '../../../domain/files.js';
import { Refusal } from '../../../domain/refusal.js';
import { cleanImage } from './cleanImage.js';

/** What to store for an upload, judged by its content: `{ type, bytes }`. */
export async function inspectUpload(bytes) {
  const type = typeOfContent(bytes);
  if (type === 'image/heic') throw new Refusal(415, 'file_heic');
  if (!FILE_TYPES.includes(type)) throw new Refusal(415, 'file_type');
  return { type, bytes: type === PDF ? bytes : await cleanImage(bytes) };
}
