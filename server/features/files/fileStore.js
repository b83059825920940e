import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';

export const filesFolderIn = (dataDir) => path.join(dataDir, 'files');

/** Where a file lies, or one of its preview pages, counted from 1. */
export const filePath = (dataDir, id, page) =>
  path.join(filesFolderIn(dataDir), id.slice(0, 2), page ? `${id}.${page}` : id);

async function flush(target, flags, bytes) {
  const handle = await open(target, flags, 0o600);
  try {
    if (bytes) await handle.writeFile(bytes);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** On disk for good before it returns, so that no row ever names a missing file. */
export async function writeStoredFile(dataDir, id, bytes, previews) {
  const folder = path.dirname(filePath(dataDir, id));
  const isNewFolder = await mkdir(folder, { recursive: true });
  await Promise.all(
    [bytes, ...previews].map((content, page) => flush(filePath(dataDir, id, page), 'wx', content)),
  );
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  await flush(folder, 'r');
  if (isNewFolder) await flush(path.dirname(folder), 'r');
}

export async function removeStoredFile(dataDir, { id, previewCount }) {
  for (let page = 0; page <= previewCount; page += 1) {
    await rm(filePath(dataDir, id, page), { force: true });
  }
}
