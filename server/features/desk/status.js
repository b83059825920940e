import { statfs } from 'node:fs/promises';
import { CHANNEL_OF } from '../../../domain/account.js';
import { DAY, later } from '../../../domain/time.js';
import { lastBackupAt } from '../../operations/lastBackup.js';
import { countMessages, lastTry } from '../messages/tries.js';

const LOW_DISK_BYTES = 500e6;
const OLD_BACKUP = 2 * DAY;
const CHANNELS = Object.values(CHANNEL_OF);

async function gatewayOf(app, channel) {
  if (!app.messages.hasSender(channel)) return { state: 'off', problem: null, lastTryAt: null };
  const last = await lastTry(app.db, channel);
  if (!last) return { state: 'untried', problem: null, lastTryAt: null };
  return { state: last.problem ? 'failing' : 'ok', problem: last.problem, lastTryAt: last.lastAt };
}

async function diskOf({ dataDir }) {
  const { bavail, blocks, bsize } = await statfs(dataDir);
  const freeBytes = bavail * bsize;
  const state = freeBytes < LOW_DISK_BYTES ? 'failing' : 'ok';
  return { state, freeBytes, totalBytes: blocks * bsize };
}

function workOf(app) {
  const failing = app.timedWork.failing();
  return { state: failing.length > 0 ? 'failing' : 'ok', failing };
}

async function backupOf(app) {
  const at = await lastBackupAt(app.config);
  if (!at) return { state: 'none', at };
  return { state: at < later(app.clock.now(), -OLD_BACKUP) ? 'old' : 'ok', at };
}

/** What people need in order to sign in, save and be reminded. Throws without the database. */
export async function vitalsOf(app) {
  await app.db.selectFrom('settings').select('id').limit(1).execute();
  const parts = { work: workOf(app), disk: await diskOf(app.config) };
  for (const channel of CHANNELS) parts[channel] = await gatewayOf(app, channel);
  return { ready: Object.values(parts).every(({ state }) => state !== 'failing'), ...parts };
}

export async function statusOf(app) {
  const status = { ...(await vitalsOf(app)), backup: await backupOf(app) };
  for (const channel of CHANNELS) {
    Object.assign(status[channel], await countMessages(app.db, channel, app.clock.now()));
  }
  return status;
}
