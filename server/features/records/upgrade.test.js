import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { RESOURCES } from '../../../domain/records/resources.js';
import { migrate, migrationNames, withConnection } from '../../database/open.js';
import { makePrivateFolder } from '../../operations/disk.js';
import { restore } from '../../operations/restore.js';
import { makeManager } from '../../samples/sharing.js';
import { emptyPlace, switchTo } from '../../testing/operations.js';
import { startTestServer } from '../../testing/server.js';
import { readAnswers, STORED_SERVERS } from '../../testing/storedServer.js';

test('what release 0.1.0 stored gets its defaults, and a manager sees it', async (t) => {
  const folder = path.join(STORED_SERVERS, '0.1.0');
  const { now, accounts } = await readAnswers(folder);
  const place = await emptyPlace(t);
  await restore(place, folder, { exact: true });
  const server = await startTestServer({ now });
  try {
    await switchTo(server, place);
    const user = accounts.find(({ email }) => email === 'owner@example.com');
    const [owner, manager] = [await server.signIn({ user }), await server.signUp()];
    await makeManager(server.app, user.id, manager);
    const pulled = async (account) => (await account.create('/me/sync', {})).changes;
    const all = await pulled(owner);
    for (const { resource, record } of all) {
      const missing = Object.keys(RESOURCES[resource].defaults).filter((name) => !(name in record));
      assert.deepEqual(missing, []);
    }
    assert.deepEqual(await pulled(manager), all);
  } finally {
    await server.close();
  }
});

test('the personal papers of release 0.1.0 stay their owner’s, with their pages and reminders', async (t) => {
  const place = await emptyPlace(t);
  const dialect = place.databaseUrl ? 'postgres' : 'sqlite';
  const stored = [
    ['documents', 'licence', 'owner', 'owner/owner'],
    ['document-pages', 'its page', 'owner', 'owner/owner'],
    ['reminders', 'licence', 'owner', 'owner/owner'],
    ['documents', 'made personal', 'withdrawn', 'owner/drivers'],
    ['reminders', 'made personal', 'owner', 'owner/owner'],
    ['documents', 'insurance', 'drivers', 'drivers/drivers'],
    ['reminders', 'insurance', 'owner', 'managers/managers'],
    ['receipts', 'receipt', 'owner', 'managers/managers'],
  ];
  const rows = stored.map(([resource, id, audience], version) => ({
    ...{ resource, id, audience, version },
    ...{ vehicleId: 'car', ownerId: 'owner', sortKey: '', body: '{}' },
  }));
  await makePrivateFolder(place.dataDir);
  const migrated = await withConnection(place, async (db) => {
    await migrate(db, dialect, { names: (await migrationNames()).slice(0, 16) });
    await db.insertInto('records').values(rows).execute();
    await migrate(db, dialect);
    return db.selectFrom('records').selectAll().orderBy('version').execute();
  });
  assert.deepEqual(
    migrated.map(({ audience, widestAudience }) => `${audience}/${widestAudience}`),
    stored.map((row) => row.at(-1)),
  );
});
