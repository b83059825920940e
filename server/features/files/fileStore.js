import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';

/** A PDF has previews of this many pages at most. */
export const MAX_PAGES = 8;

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

/**
 * Writes `contents` as the pages from `firstPage` on, the original being page 0. They are on disk for
 * good before it returns, so that no row ever names a missing file.
 */
export async function writeStoredFile(dataDir, id, contents, firstPage = 0) {
  const folder = path.dirname(filePath(dataDir, id));
  const isNewFolder = await mkdir(folder, { recursive: true });
  await Promise.all(
    contents.map((content, index) => flush(filePath(dataDir, id, firstPage + index), 'w', content)),
  );
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  await flush(folder, 'r');
  if (isNewFolder) await flush(path.dirname(folder), 'r');
}

/** With every page that there may be: a crash can leave one that the row never counted. */
export async function removeStoredFile(dataDir, { id }) {
  for (let page = 0; page <= MAX_PAGES; page += 1) {
    await rm(filePath(dataDir, id, page), { force: true });
  }
}
