import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { openDatabase, migrate, migrationNames, withConnection } from '../database/open.js';
import { emptyPlace, freePath, placeWith, switchTo } from '../testing/operations.js';
import { startTestServer } from '../testing/server.js';
import { answerTo, readAnswers, STORED_SERVERS, storeServer } from '../testing/storedServer.js';
import { version } from '../version.js';
import { backUp } from './backUp.js';
import { makePrivateFolder } from './disk.js';
import { restore } from './restore.js';
import { appliedMigrations } from './tables.js';

/** Later versions may answer with more fields, but must keep these. */
function cutTo(shape, value) {
  if (!shape || !value || typeof shape !== 'object') return value;
  if (Array.isArray(value)) return value.map((item, index) => cutTo(shape[index], item));
  return Object.fromEntries(Object.keys(shape).map((key) => [key, cutTo(shape[key], value[key])]));
}

async function assertAnswersAsBefore(t, folder) {
  const { now, accounts } = await readAnswers(folder);
  const place = await placeWith(t, folder);
  const owners = accounts.find(({ email }) => email === 'owner@example.com').answers;
  assert.ok(owners['/documents'].some(({ fileUrl }) => owners[fileUrl]));

  const server = await startTestServer({ now });
  try {
    await switchTo(server, place);
    for (const { answers, ...user } of accounts) {
      const client = await server.signIn({ user });
      for (const [url, before] of Object.entries(answers)) {
        assert.deepEqual({ [url]: cutTo(before, await answerTo(client, url)) }, { [url]: before });
      }
    }
  } finally {
    await server.close();
  }
}

const stored = readdirSync(STORED_SERVERS).filter((name) => !name.startsWith('.'));

for (const name of new Set([...stored, version])) {
  test(`the data of version ${name} opens, and answers as it did`, async (t) => {
    if (stored.includes(name)) return assertAnswersAsBefore(t, path.join(STORED_SERVERS, name));
    // Not released yet: what `npm run fixture` would store.
    const folder = await freePath(t);
    await storeServer(folder);
    return assertAnswersAsBefore(t, folder);
  });
}

test('an older database is backed up untouched, and its restore is up to date', async (t) => {
  const [old, restored, folder] = [await emptyPlace(t), await emptyPlace(t), await freePath(t)];
  const names = (await migrationNames()).slice(0, 3);
  await makePrivateFolder(old.dataDir);
  await withConnection(old, (db) =>
    migrate(db, old.databaseUrl ? 'postgres' : 'sqlite', { names }),
  );

  await backUp(old, folder);
  await restore(restored, folder);

  assert.deepEqual(await withConnection(old, appliedMigrations), names);
  assert.deepEqual(await withConnection(restored, appliedMigrations), await migrationNames());
});

test('a newer database is neither opened nor backed up', async (t) => {
  const place = await emptyPlace(t);
  const db = await openDatabase(place);
  const later = { name: '999-later', timestamp: '2099-01-01T00:00:00.000Z' };
  await db.insertInto('kysely_migration').values(later).execute();
  await db.destroy();

  await assert.rejects(openDatabase(place), /made by a newer version/);
  await assert.rejects(backUp(place, await freePath(t)), /made by a newer version/);
});
