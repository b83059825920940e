import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';

// Past this, the rest wait for the next commit, so that reads get their turn.
const MAX_GROUP_MS = 20;
const [SAVEPOINT, ROLLBACK, RELEASE] = ['savepoint', 'rollback to', 'release'].map((verb) =>
  CompiledQuery.raw(`${verb} member`),
);

/** Runs one member under a savepoint, and gives the function that will tell its caller. */
async function runMember(tx, { work, resolve, reject }) {
  await tx.executeQuery(SAVEPOINT);
  let tellCaller;
  try {
    const value = await work(tx);
    tellCaller = () => resolve(value);
  } catch (error) {
    // With no savepoint left, SQLite has dropped the whole transaction, and the group fails.
    await tx.executeQuery(ROLLBACK).catch(() => Promise.reject(error));
    tellCaller = () => reject(error);
  }
  await tx.executeQuery(RELEASE);
  return tellCaller;
}

/**
 * SQLite's wait for the disk blocks the process, so transactions that arrive together share one
 * commit. Each still succeeds or fails alone, and none is answered before that commit.
 */
export function groupCommit(db) {
  const waiting = [];
  let isDraining = false;

  async function commitGroup() {
    const members = [waiting.shift()];
    try {
      const tellers = await db.transaction().execute(async (tx) => {
        const deadline = performance.now() + MAX_GROUP_MS;
        const done = [];
        for (const member of members) {
          done.push(await runMember(tx, member));
          if (waiting.length > 0 && performance.now() < deadline) members.push(waiting.shift());
        }
        return done;
      });
      for (const tellCaller of tellers) tellCaller();
    } catch (error) {
      for (const { reject } of members) reject(error);
    }
  }

  async function drain() {
    isDraining = true;
    while (waiting.length > 0) {
      await nextTurn();
      await commitGroup();
    }
    isDraining = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!isDraining) drain();
    });
}
