import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { startPostgres } from './postgresCluster.js';
import { signIn, startServer } from './serverProcess.js';
import { startWriters } from './writers.js';

const KILLS = 50;

export async function killUnderLoad(scratch, { onPostgres }) {
  const cluster = onPostgres ? await startPostgres(scratch) : null;
  const server = await startServer(scratch, { DATABASE_URL: cluster?.url });
  const writers = await startWriters(scratch, await signIn(server));
  for (let kills = 0; kills < KILLS; kills += 1) {
    await writers.untilAll('ok');
    await sleep(kills * 5);
    await server.kill();
    await server.start();
  }
  await writers.untilAll('ok');
  assert.deepEqual([...writers.failures], ['no answer']);
  return `${KILLS} kills; ${await writers.finish(server)}`;
}
