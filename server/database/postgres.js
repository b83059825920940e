import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Counts and sums arrive as text by default; none of ours passes 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// Keep-alive ends a connection whose host has gone, which would otherwise wait for ever.
const CONNECTION = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};
const RELISTEN_MS = 1000;

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, ...CONNECTION });
  // A dropped connection fails the query that was using it, and the pool opens another.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

/**
 * Listens on a channel until the returned function is called. `onResume` follows each lost
 * connection, and is tried again on a new one until it succeeds.
 */
export async function listen(connectionString, channel, { onPayload, onResume, onError }) {
  let client;
  let retry;
  let stopped = false;

  async function connect() {
    client = new pg.Client({ connectionString, ...CONNECTION });
    client.on('notification', ({ payload }) => onPayload(payload)).on('error', onError);
    client.once('end', () => {
      if (!stopped) retry = setTimeout(resume, RELISTEN_MS);
    });
    await client.connect();
    await client.query(`listen ${channel}`);
  }

  async function resume() {
    const connecting = connect();
    const attempt = client;
    await connecting.then(onResume).catch((error) => {
      onError(error);
      return attempt.end();
    });
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
