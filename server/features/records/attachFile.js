import { NO_FILE } from '../../../domain/records/resources/defineResource.js';
import { Refusal } from '../../../domain/refusal.js';
import { describeFile, fileIdOf, giveFile, markNamed } from '../files/files.js';
import { seesFile } from './access.js';

/**
 * The file fields for a record of `vehicle` that now names `fileUrl`: the viewer's own upload, or a
 * file that they see in the same owner's records. An upload passes to the vehicle's owner.
 */
export async function attachFile({ app, tx }, viewer, { ownerId }, fileUrl) {
  if (!fileUrl) return NO_FILE;
  const fileId = fileIdOf(fileUrl);
  const file = await tx.selectFrom('files').selectAll().where('id', '=', fileId).executeTakeFirst();
  const isUploader = file?.ownerId === viewer.userId;
  if (!isUploader && !(await seesFile(tx, viewer, fileId, ownerId))) {
    throw new Refusal(400, 'file_missing');
  }
  // One that the uploader already uses for something of their own stays theirs.
  if (file.ownerId !== ownerId && !file.wasNamed) await giveFile(app, tx, file, ownerId);
  const { url, type, ...previews } = describeFile(await markNamed(tx, { id: fileId }));
  return { fileUrl: url, fileType: type, ...previews };
}
