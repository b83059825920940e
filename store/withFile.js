import { localUriOf } from './fileTransfers';
import { isQueuedUrl } from './records/fileNames.js';

/** A request to `save` whose entry gets this file: picked, stored, or another entry's and not yet sent. */
export async function withFile(request, file) {
  const isOwn = file?.fileUrl === request.before?.fileUrl;
  if (file?.uri) return { ...request, file };
  if (file && !isOwn && isQueuedUrl(file.fileUrl)) {
    return { ...request, file: { uri: await localUriOf(file.fileUrl), type: file.fileType } };
  }
  return { ...request, fields: { ...request.fields, fileUrl: file?.fileUrl ?? null } };
}
