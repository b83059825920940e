import { invalid, Refusal } from '../../../domain/refusal.js';

/** The multipart field `file` as `{ name, bytes }`, or a refusal. */
export async function readUpload(request) {
  if (!request.isMultipart()) throw new Refusal(415, 'unsupported_type');
  let part;
  let bytes;
  try {
    part = await request.file();
    bytes = await part?.toBuffer();
  } catch {
    if (!part?.file.truncated) throw new Refusal(400, 'bad_request');
  }
  // The parser can cut a file at the limit without an error.
  if (part?.file.truncated) throw new Refusal(413, 'file_too_large');
  if (!bytes?.length) throw invalid({ file: 'file_required' });
  return { name: (part.filename ?? '').replace(/\p{Cc}/gu, '').slice(-120) || 'file', bytes };
}
