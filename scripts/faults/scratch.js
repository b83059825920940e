import { execFileSync } from 'node:child_process';
import { chmodSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '../../domain/time.js';

const LONGEST_CHECK = 15 * MINUTE;
const LONGEST_WAIT = 2 * MINUTE;

/** Runs `check({ folder, onEnd })`, and undoes all that it started however it ends. */
export async function withScratch(check) {
  const folder = mkdtempSync(path.join(tmpdir(), 'gari-langu-faults-'));
  // PostgreSQL may run as another user.
  chmodSync(folder, 0o711);
  const undos = [() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 })];
  function undoAll() {
    while (undos.length > 0) undos.pop()();
  }
  const giveUp = (why) => {
    console.error(`Stopped: ${why}`);
    process.exit(1);
  };
  const deadline = setTimeout(giveUp, LONGEST_CHECK, 'the check took too long');
  process.on('exit', undoAll).on('SIGINT', giveUp).on('SIGTERM', giveUp);
  try {
    return await check({ folder, onEnd: (undo) => undos.push(undo) });
  } finally {
    clearTimeout(deadline);
    process.off('exit', undoAll).off('SIGINT', giveUp).off('SIGTERM', giveUp);
    undoAll();
  }
}

/** The first truthy result of `look`. */
export async function until(what, look) {
  for (const deadline = Date.now() + LONGEST_WAIT; Date.now() < deadline; await sleep(10)) {
    const result = await look();
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

/** A file system of 48 MB in memory, with `fill()` and `free()`. Mounting it needs root on Linux. */
export function mountSmallDisk({ folder, onEnd }) {
  const disk = path.join(folder, 'disk');
  mkdirSync(disk);
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=48m', 'tmpfs', disk]);
  onEnd(() => execFileSync('umount', ['--lazy', disk]));
  const ballast = path.join(disk, 'ballast');
  return {
    folder: disk,
    fill() {
      try {
        writeFileSync(ballast, Buffer.alloc(48 * 2 ** 20));
      } catch (error) {
        if (error.code !== 'ENOSPC') throw error;
      }
    },
    free: () => rmSync(ballast),
  };
}
