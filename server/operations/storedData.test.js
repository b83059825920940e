import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir, rm } from 'node:fs/promises';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { buildApp } from '../buildApp.js';
import { readConfig } from '../config.js';
import { sqliteFileIn, withConnection } from '../database/open.js';
import { fillDemo } from '../demo/fillDemo.js';
import { filesFolderIn } from '../features/files/fileStore.js';
import { uploadPhoto } from '../samples/vehicles.js';
import { contentsOf, emptyPlace, freePath } from '../testing/operations.js';
import { serverFor } from '../testing/server.js';
import { moveToPostgres } from './moveToPostgres.js';
import { checkStoredData, whereDataIs } from './storedData.js';
import { listTables } from './tables.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

test('the command says where the data is, and that a database is new', async (t) => {
  const { dataDir, databaseUrl = '' } = await emptyPlace(t);
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const run = (...args) => promisify(execFile)(process.execPath, [CLI, ...args], { env });

  const { stdout } = await run('add-admin', 'admin@example.com');

  assert.match(stdout, /a new, empty database/);
  assert.ok(stdout.includes(dataDir));
  assert.doesNotMatch(await checkStoredData({ dataDir, databaseUrl }), /empty/);
  assert.doesNotMatch(whereDataIs({ dataDir, databaseUrl: 'postgres://a:hidden@b/c' }), /hidden/);
});

test('files without their database, or a database without its files, are refused', async (t) => {
  const server = await serverFor(t);
  await uploadPhoto(await server.signUp());
  const { dataDir, databaseUrl } = server.config;
  const other = await emptyPlace(t);
  if (!databaseUrl) await rm(sqliteFileIn(dataDir));
  await assert.rejects(checkStoredData({ ...other, dataDir }), /holds stored files/);

  await server.restart();
  await uploadPhoto(await server.signUp());
  await rm(filesFolderIn(dataDir), { recursive: true });
  await assert.rejects(checkStoredData(server.config), /Set DATA_DIR to the folder/);
});

const needsPostgres = { skip: !process.env.TEST_DATABASE_URL && 'needs TEST_DATABASE_URL' };

test('a move to PostgreSQL takes every row or none, and only once', needsPostgres, async (t) => {
  const place = await emptyPlace(t);
  const { dataDir } = place;
  const app = await buildApp(readConfig({ DATA_DIR: dataDir }));
  await fillDemo(app);
  await assert.rejects(moveToPostgres(place), /Stop the server first/);
  await app.close();
  await assert.rejects(checkStoredData(place), /Run move-to-postgres/);
  const before = await contentsOf({ dataDir });

  const change = (statement) => withConnection({ dataDir }, (db) => statement.execute(db));
  await change(sql`insert into places values ('Sample', 'town', null, null, 0, 0, 'many')`);
  await assert.rejects(moveToPostgres(place), /invalid input syntax/);
  assert.deepEqual(await withConnection(place, (db) => listTables(db, place)), []);
  await change(sql`delete from places where population = 'many'`);

  await moveToPostgres(place);
  assert.deepEqual(await contentsOf(place), before);
  assert.deepEqual((await readdir(dataDir)).sort(), ['database.sqlite.moved', 'files']);
  const orphan = (db) => db.insertInto('userRoles').values({ userId: 'x', role: 'x' }).execute();
  await assert.rejects(withConnection(place, orphan), /foreign key/);
  await assert.rejects(moveToPostgres(place), /An earlier move/);
  await assert.rejects(checkStoredData({ dataDir }), /was moved to PostgreSQL/);
  await assert.rejects(moveToPostgres({ ...place, dataDir: await freePath(t) }), /Check DATA_DIR/);
});
