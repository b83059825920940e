// What the server depends on is taken away and given back. No server process is started again.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { addDays } from '../../domain/dates.js';
import { dateInTanzania } from '../../domain/time.js';
import { addVehicle } from '../../server/samples/vehicles.js';
import { freePort } from '../../server/testing/messages.js';
import { openSocket } from '../../server/testing/socket.js';
import { startPostgres } from './postgresCluster.js';
import { mountSmallDisk, until } from './scratch.js';
import { httpClient, signIn, startServer } from './serverProcess.js';
import { startWriters } from './writers.js';

const UNAVAILABLE = '503 unavailable';
const DISK_FULL = '507 server_storage_full';

export async function restartPostgres(scratch) {
  const cluster = await startPostgres(scratch);
  const start = () => startServer(scratch, { DATABASE_URL: cluster.url });
  const [writing, listening] = await Promise.all([start(), start()]);
  const account = await signIn(writing);
  const writers = await startWriters(scratch, account);
  const seconds = [];
  let socket = await openSocket(listening, account);
  for (const mode of ['fast', 'immediate', 'fast', 'immediate']) {
    await writers.untilAll('ok');
    const closed = once(socket.socket, 'close');
    cluster.stop(mode);
    await writers.untilAll(UNAVAILABLE);
    cluster.start();
    seconds.push(await writers.untilAll('ok'));
    assert.equal((await closed)[0], 1012, 'clients are told to reconnect');
    socket = await openSocket(listening, account);
    await socket.next('record.changed');
  }
  socket.socket.terminate();
  assert.deepEqual([...writers.failures], [UNAVAILABLE]);
  const recovery = `writes and events back, writes within ${Math.max(...seconds)} s`;
  return `${UNAVAILABLE} in 4 outages; ${recovery}; ${await writers.finish(writing)}`;
}

export async function fillDisk(scratch, { onPostgres }) {
  const disk = mountSmallDisk(scratch);
  const cluster = onPostgres ? await startPostgres(scratch, { tablesIn: disk.folder }) : null;
  const DATA_DIR = path.join(disk.folder, 'data');
  const server = await startServer(scratch, { DATA_DIR, DATABASE_URL: cluster?.url });
  const account = await signIn(server);
  const writers = await startWriters(scratch, account);
  await writers.untilAll('ok');
  disk.fill();
  await writers.untilAll(DISK_FULL);
  await account.must('GET', '/documents');
  disk.free();
  const seconds = await writers.untilAll('ok');
  assert.deepEqual([...writers.failures], [DISK_FULL]);
  return `${DISK_FULL}, reads answered; writes back in ${seconds} s; ${await writers.finish(server)}`;
}

export async function stopSmsGateway(scratch) {
  const texts = [];
  const port = await freePort();
  const gateway = createServer((request, response) => {
    texts.push(new URLSearchParams(request.url.split('?')[1]).get('text'));
    response.writeHead(202).end();
  });
  const open = () => once(gateway.listen(port, '127.0.0.1'), 'listening');
  scratch.onEnd(() => gateway.close());
  await open();
  const KANNEL_URL = `http://127.0.0.1:${port}/cgi-bin/sendsms`;
  const server = await startServer(scratch, { KANNEL_URL });
  const contact = { phone: '+255700000001' };
  const owner = await signIn(server, contact, () => /\d{6}/.exec(texts[0])?.[0]);
  const askCode = () => httpClient(server).send('POST', '/auth/code', contact);

  await once(gateway.close(), 'close');
  const { status, body } = await askCode();
  assert.deepEqual([status, body.reason], [503, 'code_not_sent']);
  const expiryDate = addDays(dateInTanzania(new Date().toISOString()), 3);
  const vehicleId = (await addVehicle(owner)).id;
  await owner.create('/documents', { vehicleId, type: 'insurance', expiryDate });
  await until('the reminder to fail', () => server.output.includes('a message was not sent'));

  await open();
  const start = Date.now();
  assert.equal((await askCode()).status, 200);
  await until('the reminder', () => texts.some((text) => text.includes('Insurance')));
  assert.equal(texts.length, 3, 'two codes and one reminder');
  const seconds = Math.round((Date.now() - start) / 1000);
  return `503 code_not_sent; then a code at once, and the waiting reminder after ${seconds} s`;
}
