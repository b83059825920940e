// Feeds every route and socket message bad input made from its schema. The good requests that are
// varied come from the demo data and the access cases, so a new route is covered with no change here.
// BAD_INPUT_VARIANTS=400 tries far more of them; BAD_INPUT_SEED picks other ones.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RESOURCE_NAMES } from '../domain/records/resources.js';
import { DAY, MINUTE } from '../domain/time.js';
import { fillDemo } from './demo/fillDemo.js';
import { createAccessWorld, loadAccessRows } from './testing/accessWorld.js';
import { readPeople } from './testing/badInput/people.js';
import { startRig } from './testing/badInput/rig.js';
import * as values from './testing/badInput/values.js';
import { completed, pick, variantsOf } from './testing/badInput/variants.js';
import { catchPrintedCodes } from './testing/codes.js';
import { openSocket } from './testing/socket.js';

const count = Number(process.env.BAD_INPUT_VARIANTS ?? 6);
const firstSeed = Number(process.env.BAD_INPUT_SEED ?? 1);

/** Requests of one kind take the same path through a route. */
const kindOf = ({ route, input: { body, querystring } }) =>
  [
    route.name,
    body?.status,
    body?.role,
    body?.subjectType,
    body?.edits?.[0]?.id,
    querystring.as,
  ].join();

test('no input makes the server fail', async (t) => {
  t.after(catchPrintedCodes().stop);
  const rig = await startRig(t);
  const { server, routes, faults, send, undoing } = rig;
  const ordinary = values.ordinaryValues(server.clock.now());
  const options = { count, seed: firstSeed, realValues: [] };
  const nextOptions = () => ({ ...options, seed: (options.seed += 3) });
  const good = new Map();
  const reached = new Set();
  const accepted = [];
  let sent = 0;
  const step = (name, work) =>
    t.test(name, async () => {
      await work();
      assert.deepEqual(faults.splice(0), []);
    });

  async function vary(request) {
    const { route } = request;
    const { seed, ...settings } = nextOptions();
    for (const input of variantsOf(request.input, route.schemas, { seed, ...settings })) {
      if (await send({ ...request, input })) accepted.push({ ...request, input });
      sent += 1;
    }
    if (route.method === 'GET') return;
    const bodies = pick(values.BAD_BODIES, Math.ceil(count / 4), seed);
    for (const raw of route.config.upload ? [...bodies, ...values.BAD_UPLOADS] : bodies) {
      await send(request, raw);
      sent += 1;
    }
  }

  const { handlers } = server.app.sockets;

  /** A message may do what a request does, so each is tried with the request's sender and ids. */
  async function varyAsMessages({ input, userId }) {
    for (const [type, { schema }] of input.params.id ? handlers : []) {
      const body = completed(schema, input.body, [input.params.id, ...ordinary]);
      if (!(await rig.deliver(type, body, userId))) continue;
      reached.add(type);
      for (const variant of variantsOf({ body }, { body: schema }, nextOptions())) {
        await rig.deliver(type, variant.body, userId);
        sent += 1;
      }
    }
  }

  const varyIfNew = (request) =>
    undoing(async () => {
      const kind = kindOf(request);
      if (good.has(kind) || !(request.route.config.upload || (await send(request)))) return;
      good.set(kind, request);
      reached.add(request.route.name);
      await vary(request);
      if (request.route.method !== 'GET') await varyAsMessages(request);
    });

  let world;
  let rows;
  await step('requests that build the demo and the access cases', () =>
    rig.intercepting(varyIfNew, async () => {
      world = await createAccessWorld(server);
      options.realValues = [world.vehicle.id, world.document.id, world.document.fileUrl];
      await fillDemo(server.app);
      const reading = { vehicleId: world.vehicle.id, date: '2027-01-06', odometerKm: 1000 };
      await world.owner.create('/odometer-readings', reading);
      rows = await loadAccessRows(world);
    }),
  );

  const people = await readPeople(server.app.db);
  await step('each access case, as those whom it concerns', async () => {
    for (const row of rows.filter(({ endsSignIn }) => !endsSignIn)) {
      const [method, path] = row.route.split(' ');
      const { route, input } = rig.read(method, row.url ?? path, row.body);
      if (route.schemas.body) input.body = completed(route.schemas.body, input.body, ordinary);
      const likely = [...people.concernedWith(input), world.owner.user.id, ...people.roleHolders];
      for (const userId of new Set(likely)) await varyIfNew({ route, input, userId });
      const isDone = good.has(kindOf({ route, input }));
      if (!isDone) await undoing(() => vary({ route, input, userId: likely[0] }));
    }
  });

  await step('each write to a vehicle record, as a synced edit', async () => {
    for (const { route, input, userId } of [...good.values()]) {
      const [, resource, ...rest] = route.url.split('/');
      const action = { POST: 'create', 'PATCH:id': 'update' }[route.method + rest];
      if (!action || !RESOURCE_NAMES.includes(resource)) continue;
      const recordId = input.params.id ?? crypto.randomUUID();
      const blanks = Object.keys(route.schemas.body.shape).map((name) => [name, undefined]);
      const fields = { ...Object.fromEntries(blanks), ...input.body };
      const edits = [{ id: route.name, resource, action, recordId, fields }];
      await varyIfNew({ ...rig.read('POST', '/me/sync', { edits }), userId });
    }
  });

  await step('socket messages', async () => {
    // A variant may have ended the owner's sign-ins, which the server remembers even when undone.
    const { socket, next } = await openSocket(server, await server.signIn(world.owner));
    for (const message of values.BAD_SOCKET_MESSAGES) {
      socket.send(message);
      assert.equal((await next('error')).reason, 'bad_request');
    }
    socket.terminate();
    for (const [type, { schema }] of handlers) {
      const body = completed(schema, {}, ordinary);
      for (const variant of variantsOf({ body }, { body: schema }, nextOptions())) {
        await undoing(() => rig.deliver(type, variant.body, world.owner.user.id));
      }
    }
  });

  await step('odd values that were accepted are stored, read back and acted on', async () => {
    const writes = accepted.filter(({ route }) => ['POST', 'PATCH'].includes(route.method));
    for (const request of pick(writes, count * 20, firstSeed)) await send(request);
    const reads = [...good.values()].filter(({ route }) => route.method === 'GET');
    const writers = new Set(writes.map(({ userId }) => userId));
    for (const pause of [MINUTE, 400 * DAY]) {
      await server.clock.advance(pause);
      for (const request of reads) await send(request);
    }
    const everything = rig.read('GET', '/me/export');
    for (const userId of pick([...writers], Math.ceil(count / 4), firstSeed)) {
      await send({ ...everything, userId });
    }
    for (const userId of writers) await send({ ...rig.read('DELETE', '/me'), userId });
  });

  const names = [...routes.map(({ name }) => name), ...handlers.keys()];
  const missed = names.filter((name) => !reached.has(name));
  t.diagnostic(`${sent} variants of ${names.length} routes and messages; only refused: ${missed}`);
  assert.ok(missed.length < names.length / 4, `Too many routes were only refused: ${missed}`);
});
