import { PDF, typeOfContent } from '../../../domain/fileContent.js';
import { FILE_TYPES } from '../../../domain/files.js';
import { Refusal } from '../../../domain/refusal.js';
import { cleanImage } from './cleanImage.js';

const RENDERER = new URL('./renderPdf.js', import.meta.url);

async function previewsOf(app, bytes) {
  try {
    return await app.inWorker(RENDERER, 'renderPdf', bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    app.log.warn({ code: error.code }, 'A PDF ran out of time or memory');
    return { previews: [], previewProblem: 'pdf_too_heavy' };
  }
}

/** What to store for an upload, judged by its content: `{ type, bytes, previews, previewProblem }`. */
export async function inspectUpload(app, bytes) {
  const type = typeOfContent(bytes);
  if (type === 'image/heic') throw new Refusal(415, 'file_heic');
  if (!FILE_TYPES.includes(type)) throw new Refusal(415, 'file_type');
  if (type === PDF) return { type, bytes, ...(await previewsOf(app, bytes)) };
  return { type, bytes: await cleanImage(bytes), previews: [], previewProblem: null };
}
