import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { textsIn } from '../../texts.js';
import { filePath } from '../files/fileStore.js';
import { fileUrlOf } from '../files/files.js';
import { loadUser } from '../sessions/users.js';

const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

const RESERVED_ON_WINDOWS = /^(?=(?:con|prn|aux|nul|com\d|lpt\d)$)/i;

// Users' words must make neither a path nor a name that some system refuses.
const safeName = (words) =>
  words
    .replace(/[^\p{L}\p{N}'-]+/gu, ' ')
    .trim()
    .slice(0, 110)
    .replace(RESERVED_ON_WINDOWS, '_') || '_';

/** By id, each file's path in the archive. One that no part names goes by its id. */
async function pathsOf(app, files, t) {
  const [paths, timesUsed] = [new Map(), new Map()];
  for (const { id, type } of files) {
    let names;
    for (const { nameFile } of app.accountData.parts.values())
      names ??= await nameFile?.(app.db, id, t);
    const path = ['files', ...(names ?? [id]).map(safeName)].join('/');
    const time = (timesUsed.get(path.toLowerCase()) ?? 0) + 1;
    timesUsed.set(path.toLowerCase(), time);
    paths.set(id, `${path}${time > 1 ? ` (${time})` : ''}.${EXTENSIONS[type]}`);
    await letOthersRun();
  }
  return paths;
}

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

  let reading;
  archive.once('close', () => reading?.destroy());
  const addLazily = (path, options, open) =>
    zip.addReadStreamLazy(path, { mtime, ...options }, (provide) => {
      if (archive.destroyed) return;
      reading = open().on('error', fail);
      provide(null, reading);
    });

  const user = await loadUser(app.db, userId);
  const t = textsIn(user.language);
  const files = await app.db
    .selectFrom('files')
    .select(['id', 'type', 'name', 'createdAt'])
    .where('ownerId', '=', userId)
    .orderBy('createdAt')
    .execute();
  const paths = await pathsOf(app, files, t);

  addJson('account', user);
  for (const [name, { collect, streams }] of app.accountData.parts) {
    if (collect) addJson(name, await collect(app.db, userId));
    const texts = streams?.(app.db, userId, { t, pathOf: (id) => paths.get(id) }) ?? {};
    for (const [path, pieces] of Object.entries(texts)) {
      addLazily(path, {}, () => Readable.from(pieces, { objectMode: false }));
    }
  }
  addJson(
    'files',
    files.map((file) => ({ ...file, url: fileUrlOf(file.id), path: paths.get(file.id) })),
  );
  for (const { id } of files) {
    addLazily(paths.get(id), { compress: false }, () =>
      createReadStream(filePath(app.config.dataDir, id)),
    );
  }
  zip.end();
  return archive;
}
