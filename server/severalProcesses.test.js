import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import pg from 'pg';
import { OFFER_LASTS } from '../domain/emergencies/matching.js';
import { buildApp } from './buildApp.js';
import { readConfig } from './config.js';
import { addResponder, askForHelp } from './samples/emergencies.js';
import { addProvider } from './samples/providers.js';
import { addVehicle, uploadPhoto } from './samples/vehicles.js';
import { catchPrintedCodes, otherThan } from './testing/codes.js';
import { createTestDatabase } from './testing/database.js';
import { addProcess, needsPostgres } from './testing/secondProcess.js';
import { serverFor } from './testing/server.js';
import { openSocket } from './testing/socket.js';

async function setUp(t) {
  const first = await serverFor(t, { listen: true });
  return { first, second: await addProcess(first), owner: await first.signUp() };
}

const closeCodeOf = async ({ socket }) => (await once(socket, 'close'))[0];

describe('several processes on one PostgreSQL', needsPostgres, () => {
  test('started together on an empty database, they migrate once and share a secret', async (t) => {
    const database = await createTestDatabase();
    const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'gari-langu-test-'));
    const config = readConfig({ DATABASE_URL: database.url, DATA_DIR });
    const starts = await Promise.allSettled([1, 2, 3].map(() => buildApp(config)));
    t.after(async () => {
      for (const { value } of starts) await value?.close();
      await database.drop();
      await rm(DATA_DIR, { recursive: true });
    });
    for (const { reason } of starts) assert.ifError(reason);
    assert.equal(new Set(starts.map(({ value }) => value.settings.signingSecret)).size, 1);
  });

  test('an event, a file and a place from one are found on another', async (t) => {
    const { first, second, owner } = await setUp(t);
    const socket = await openSocket(second, owner);
    await addVehicle(owner);
    await socket.next('record.changed');

    const crowd = Array.from({ length: 400 }, () => crypto.randomUUID());
    await first.app.transaction(async (tx) => {
      const data = { id: 'large', text: '€'.repeat(3000) };
      first.app.events.publish(tx, [...crowd, owner.user.id], 'trial', data);
    });
    assert.deepEqual(await socket.next('trial'), { id: 'large' });

    const there = second.as(owner);
    assert.equal((await there.get(await uploadPhoto(owner))).status, 200);
    const found = async () => (await there.must('GET', '/geo/resolve?q=Zzyzx')).items.length;
    assert.equal(await found(), 0);
    await addProvider(first.app, owner, 'garage', { address: 'Zzyzx' });
    assert.equal(await found(), 1);
  });

  test('a poll that waits on one is answered by a change on another', async (t) => {
    const { first, second, owner } = await setUp(t);
    await first.clock.advance(60_000);
    const { at } = await owner.must('GET', '/me/news');
    const answer = second.as(owner).must('GET', `/me/news?since=${at}`);
    await addVehicle(owner);
    assert.equal((await answer).hasNews, true);
  });

  test('a morning’s reminders are told once, together', async (t) => {
    const { first, second, owner } = await setUp(t);
    const socket = await openSocket(second, owner);
    for (let number = 100; number < 110; number += 1) {
      const { id } = await addVehicle(owner, { plate: `T${number}ABC` });
      await owner.create('/reminders', { vehicleId: id, title: 'Tyres', dueDate: '2027-02-01' });
    }
    await Promise.all([first.clock.set('2027-01-18T05:00:00Z'), second.app.timedWork.runDue()]);
    await first.clock.advance(0);
    await owner.must('PATCH', '/me', { displayName: 'Sample, after the reminders' });
    await socket.next('user.updated');
    assert.equal(socket.received.filter(({ type }) => type === 'notice.created').length, 1);
    const { items } = await owner.must('GET', '/notices');
    assert.deepEqual(
      items.map(({ params }) => params.count),
      [10],
    );
  });

  test('an emergency is offered once, to one responder at a time', async (t) => {
    const { first, second } = await setUp(t);
    const responders = await Promise.all([1, 2, 3].map((km) => addResponder(first, km)));
    const sockets = await Promise.all(responders.map((account) => openSocket(second, account)));
    const { url } = await askForHelp(first);
    await Promise.all([first.clock.advance(OFFER_LASTS), second.app.timedWork.runDue()]);
    await second.as(responders[1]).must('PATCH', url, { status: 'assigned' });

    for (const [index, account] of responders.entries()) {
      await account.must('PATCH', '/me', { displayName: 'Sample, after the offers' });
      await sockets[index].next('user.updated');
    }
    const offersOn = ({ received }) => received.filter(({ type }) => type === 'emergency.offer');
    assert.deepEqual(
      sockets.map(offersOn).map(({ length }) => length),
      [1, 1, 0],
    );
  });

  test('codes and guesses are counted across them', async (t) => {
    const codes = catchPrintedCodes();
    t.after(codes.stop);
    const { first, second } = await setUp(t);
    const email = 'sample@example.com';
    async function answeredWith(status, url, body) {
      const call = (_, index) => [first, second][index % 2].anonymous.post(url, body);
      const answers = await Promise.all(Array.from({ length: 12 }, call));
      return answers.filter((answer) => answer.status === status).length;
    }
    assert.equal(await answeredWith(200, '/auth/code', { email }), 5);
    const code = otherThan(codes.last(email));
    assert.equal(await answeredWith(401, '/auth/verify', { email, code }), 5);
  });

  test('signing out on one ends the token and the socket on another', async (t) => {
    const { first, second, owner } = await setUp(t);
    const closed = closeCodeOf(await openSocket(second, owner));
    await first.anonymous.must('POST', '/auth/sign-out', { refreshToken: owner.refreshToken });
    assert.equal(await closed, 4401);
    for (const { as } of [second, await addProcess(first)]) {
      assert.equal((await as(owner).get('/me')).body.reason, 'session_ended');
    }
  });

  test('after losing LISTEN, one learns of sign-outs and has its clients refetch', async (t) => {
    const { first, second, owner } = await setUp(t);
    const leaver = await first.signUp();
    const closed = closeCodeOf(await openSocket(second, owner));
    // No event tells of this sign-out, and it cannot be read until the lock is let go.
    const unheard = new pg.Client(first.config.databaseUrl);
    await unheard.connect();
    await unheard.query('begin; lock table sessions');
    const revoke = 'update sessions set "revokedAt" = $1 where "userId" = $2';
    await unheard.query(revoke, [first.clock.now(), leaver.user.id]);
    async function endConnections(condition) {
      await unheard.query('select pg_stat_clear_snapshot()');
      const { rowCount } = await unheard.query(`select pg_terminate_backend(pid)
        from pg_stat_activity where datname = current_database() and ${condition}`);
      return rowCount;
    }
    assert.equal(await endConnections(`query = 'listen events'`), 2);
    // The first try of each at catching up fails too.
    const catchingUp = `wait_event_type = 'Lock' and query like 'select "id" from "sessions"%'`;
    for (let failed = 0; failed < 2;) failed += await endConnections(catchingUp);
    await unheard.query('commit').finally(() => unheard.end());

    assert.equal(await closed, 1012);
    assert.equal((await second.as(leaver).get('/me')).body.reason, 'session_ended');
    const socket = await openSocket(second, owner);
    await addVehicle(owner);
    await socket.next('record.changed');
  });
});
