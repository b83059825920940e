import { paperEdits } from '../../domain/records/paperEdits.js';
import { localUriOf } from '../../store/fileTransfers';
import { isQueuedUrl } from '../../store/records/fileNames.js';
import { newId } from '../../utils/newId';
import { useRecordEdits } from '../useRecordEdits';

/** When the front is removed the next page takes its place. One not yet sent is queued anew. */
async function asFront(file, documentId, { documentPages }) {
  if (!file?.id || file.id === documentId) return file;
  const page = documentPages.find(({ id }) => id === file.id) ?? file;
  if (!isQueuedUrl(page.fileUrl)) return page;
  return { uri: await localUriOf(page.fileUrl), type: page.fileType };
}

/** `savePaper({ fields, files, before, filesBefore, replaced })` stores a paper and its pages, all or nothing. */
export function useSavePaper(vehicleRecord) {
  const { save } = useRecordEdits();
  return async ({ files: [first, ...further], ...paper }) => {
    const documentId = paper.before?.id ?? newId();
    const front = await asFront(first, documentId, vehicleRecord);
    const files = front ? [front, ...further] : [];
    await save(paperEdits({ ...paper, files, documentId, vehicleId: vehicleRecord.vehicle.id }));
  };
}
