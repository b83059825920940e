import assert from 'node:assert/strict';
import { test } from 'node:test';
import axios from 'axios';
import { DAY, HOUR, millisOf, MINUTE, SERVER_TIME_HEADER } from '../domain/time.js';
import { startTestServer } from '../server/testing/server.js';
import { createClock } from './createClock.js';

const YEAR = 365 * DAY;

/** A phone whose clock is `error` ahead of the truth. */
async function phoneOutBy(error) {
  let truth = millisOf('2027-01-06T09:00:00Z');
  let steady, clock, api, stored;
  const phone = {
    offset: 0,
    setError: (next) => (error = next),
    sleep: (millis) => (truth += millis),
    run(millis) {
      truth += millis;
      steady += millis;
    },
    async restart() {
      steady = 0;
      clock = createClock({
        deviceMillis: () => truth + error,
        steadyMillis: () => steady,
        storage: { get: async () => stored, set: async (_, value) => (stored = value) },
        onChange: (offset) => (phone.offset = offset),
      });
      clock.follow((api = axios.create()));
      await clock.restore();
    },
    ask: (meanwhile) =>
      api.post('/', null, {
        async adapter(config) {
          const headers = { [SERVER_TIME_HEADER]: String(truth) };
          meanwhile?.();
          return { status: 200, headers, config };
        },
      }),
    appError: () => clock.now() - truth,
  };
  await phone.restart();
  return phone;
}

for (const error of [DAY, -DAY, YEAR, -YEAR]) {
  test(`a clock ${error / DAY} days out is corrected, after a restart too, until it is mended`, async () => {
    for (const isClosed of [false, true]) {
      const phone = await phoneOutBy(error);
      assert.equal(phone.appError(), error);
      await phone.ask();
      assert.deepEqual([phone.appError(), phone.offset], [0, -error]);
      for (let day = 0; day < 3; day += 1) {
        phone.sleep(20 * HOUR);
        await phone.restart();
        phone.run(HOUR);
        assert.equal(phone.appError(), 0);
      }

      phone.setError(0);
      phone.sleep(10 * HOUR);
      if (isClosed) await phone.restart();
      assert.equal(phone.appError(), 0);
      await null;
      assert.equal(phone.offset, 0);
    }
  });
}

test('a clock that falls back by years while offline goes on from the last known time', async () => {
  const phone = await phoneOutBy(0);
  await phone.ask();
  phone.setError(-17 * YEAR);
  phone.sleep(HOUR);
  await phone.restart();
  phone.sleep(2 * DAY);
  assert.deepEqual([phone.appError(), phone.offset], [-HOUR, 17 * YEAR - HOUR]);
  phone.setError(0);
  assert.equal(phone.appError(), 0);
});

test('a wrong year that was only seen offline does not stick, and a new hour does not mend it', async () => {
  const phone = await phoneOutBy(0);
  await phone.ask();
  phone.setError(YEAR);
  phone.appError();
  phone.setError(0);
  assert.equal(phone.appError(), 0);

  phone.setError(YEAR);
  await phone.ask();
  phone.setError(YEAR - HOUR);
  assert.equal(phone.appError(), 0);
});

test('a slow answer, a sleep during one, and a minute’s error call no clock wrong', async () => {
  const phone = await phoneOutBy(MINUTE);
  for (const wait of [() => {}, () => phone.run(9 * MINUTE), () => phone.sleep(DAY)]) {
    await phone.ask(wait);
    assert.deepEqual([phone.appError(), phone.offset], [MINUTE, 0]);
  }
});

test('the server tells its time only in answers that no cache keeps', async (t) => {
  const server = await startTestServer({ listen: true });
  t.after(() => server.close());
  const api = axios.create({ baseURL: server.url, proxy: false });
  const storage = { set: async () => {} };
  const clock = createClock({
    deviceMillis: () => 0,
    steadyMillis: () => 0,
    storage,
    onChange() {},
  });
  clock.follow(api);
  await api.get('/health');
  assert.equal(clock.now(), 0);
  await api.post('/auth/code', { email: 'owner@example.com' });
  assert.ok(Math.abs(clock.now() - millisOf(server.clock.now())) < MINUTE);
});
