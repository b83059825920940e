import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Kysely } from 'kysely';
import { sqliteDialect } from './sqlite.js';

test('a repeated query follows a migration of its columns, read whole or streamed', async (t) => {
  const db = new Kysely({ dialect: sqliteDialect(':memory:') });
  t.after(() => db.destroy());
  await db.schema.createTable('cars').addColumn('plate', 'text').execute();
  await db.insertInto('cars').values({ plate: 'T123ABC' }).execute();
  const cars = db.selectFrom('cars').selectAll();
  assert.deepEqual(await cars.execute(), [{ plate: 'T123ABC' }]);

  await db.schema.alterTable('cars').renameColumn('plate', 'number').execute();
  await db.schema.alterTable('cars').addColumn('year', 'integer').execute();
  const streamed = [];
  for await (const row of cars.stream()) streamed.push(row);
  assert.deepEqual(streamed, [{ number: 'T123ABC', year: null }]);
  assert.deepEqual(await cars.execute(), streamed);
});
