import { randomBytes } from 'node:crypto';
import pg from 'pg';

async function run(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database as `{ url, drop }`, or null when the tests run on SQLite. */
export async function createTestDatabase() {
  if (!process.env.TEST_DATABASE_URL) return null;
  const name = `test_${randomBytes(8).toString('hex')}`;
  await run(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}
