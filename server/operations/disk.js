import { createHash } from 'node:crypto';
import { constants, createReadStream, rmSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const FILES_AT_ONCE = 16;

export const makePrivateFolder = (folder) => mkdir(folder, { recursive: true, mode: 0o700 });

export async function copyPrivately(from, to) {
  await makePrivateFolder(path.dirname(to));
  await copyFile(from, to, constants.COPYFILE_EXCL | constants.COPYFILE_FICLONE);
  await chmod(to, 0o600);
}

export async function sha256Of(file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}

export async function flushFile(file, flags = 'r+') {
  const handle = await open(file, flags);
  await handle.sync().finally(() => handle.close());
}

/** Makes the names in a folder last, and with `depth` those in its folders. Windows cannot. */
export async function flushFolder(folder, depth = 0) {
  if (process.platform === 'win32') return;
  for (const entry of depth > 0 ? await readdir(folder, { withFileTypes: true }) : []) {
    if (entry.isDirectory()) await flushFolder(path.join(folder, entry.name), depth - 1);
  }
  await flushFile(folder, 'r');
}

/** Runs `work` on a few of `items` at a time. On a failure, none is still running when it throws. */
export async function forEachFile(items, work) {
  const iterator = items[Symbol.asyncIterator]();
  const shared = { [Symbol.asyncIterator]: () => iterator };
  async function takeTurns() {
    for await (const item of shared) await work(item);
  }
  const outcomes = await Promise.allSettled(Array.from({ length: FILES_AT_ONCE }, takeTurns));
  const failed = outcomes.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}

/** Runs `work(draft)` on a new private folder. What is left of it goes, also on Ctrl-C. */
export async function withDraftFolder(prefix, work) {
  await makePrivateFolder(path.dirname(prefix));
  const draft = await mkdtemp(`${prefix}.unfinished-`);
  const everything = { recursive: true, force: true, maxRetries: 3 };
  function interrupt(signal) {
    // Copies in flight can add a file behind the first pass.
    try {
      rmSync(draft, everything);
    } catch {
      rmSync(draft, everything);
    }
    process.kill(process.pid, signal);
  }
  for (const signal of SIGNALS) process.once(signal, interrupt);
  try {
    return await work(draft);
  } finally {
    await rm(draft, everything);
    for (const signal of SIGNALS) process.off(signal, interrupt);
  }
}
