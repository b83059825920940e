import { invalid } from '../../../domain/refusal.js';
import { findOwnFile, saveUpload } from '../files/files.js';
import { filePath } from '../files/fileStore.js';
import { partsOnSale } from './queries.js';

const THUMBNAIL_SIDE = 240;

export const PHOTO_COLUMNS = ['photoFileId', 'thumbnailFileId'];

/** The columns for a photo that this user uploaded, with a small copy of it stored for lists. */
export async function storePhoto(app, userId, photoUrl) {
  if (photoUrl === undefined) return {};
  if (photoUrl === null) return { photoFileId: null, thumbnailFileId: null };
  const photo = await findOwnFile(app.db, userId, photoUrl);
  if (!photo.type.startsWith('image/')) throw invalid({ photoUrl: 'photo_required' });
  const { default: sharp } = await import('sharp');
  const bytes = await sharp(filePath(app.config.dataDir, photo.id))
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 60, mozjpeg: true })
    .toBuffer();
  const thumbnail = await saveUpload(app, userId, {
    name: 'thumbnail.jpg',
    bytes,
    sourceId: photo.id,
  });
  return { photoFileId: photo.id, thumbnailFileId: thumbnail.id };
}

export async function isOnSale(db, column, fileId) {
  return Boolean(await partsOnSale(db).where(column, '=', fileId).limit(1).executeTakeFirst());
}
