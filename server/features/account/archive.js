import { createReadStream } from 'node:fs';
import { filePath } from '../files/fileStore.js';
import { fileUrlOf } from '../files/files.js';
import { loadUser } from '../sessions/users.js';

const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

// By id, never by the uploaded name, which could be a path.
const pathInArchive = ({ id, type }) => `files/${id}.${EXTENSIONS[type]}`;

/** A zip of all that is held about the account, as a stream that has one file open at a time. */
export async function archiveAccount(app, userId) {
  const { ZipFile } = (await import('yazl')).default;
  const zip = new ZipFile();
  const archive = zip.outputStream;
  const fail = (error) => archive.destroy(error);
  const mtime = new Date(app.clock.now());
  const addJson = (name, value) =>
    zip.addBuffer(Buffer.from(JSON.stringify(value ?? null, null, 2)), `${name}.json`, { mtime });
  zip.on('error', fail);

  addJson('account', await loadUser(app.db, userId));
  for (const [name, { collect }] of app.accountData.parts) {
    addJson(name, await collect(app.db, userId));
  }
  const files = await app.db
    .selectFrom('files')
    .select(['id', 'type', 'name', 'createdAt'])
    .where('ownerId', '=', userId)
    .execute();
  const withPaths = (file) => ({ ...file, url: fileUrlOf(file.id), path: pathInArchive(file) });
  addJson('files', files.map(withPaths));

  let reading;
  archive.once('close', () => reading?.destroy());
  for (const file of files) {
    zip.addReadStreamLazy(pathInArchive(file), { mtime, compress: false }, (provide) => {
      if (archive.destroyed) return;
      reading = createReadStream(filePath(app.config.dataDir, file.id)).on('error', fail);
      provide(null, reading);
    });
  }
  zip.end();
  return archive;
}
