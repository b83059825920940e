// Sends each create that takes an `id`, and each move of a job, again: first as it was, then changed.
// The routes are found from their schemas and the requests come from the demo and the access cases,
// so a new one is covered with no change here.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fillDemo } from './demo/fillDemo.js';
import { createAccessWorld, loadAccessRows } from './testing/accessWorld.js';
import { readPeople } from './testing/badInput/people.js';
import { startRig } from './testing/badInput/rig.js';
import { ordinaryValues } from './testing/badInput/values.js';
import { completed, variantsOf } from './testing/badInput/variants.js';
import { catchPrintedCodes } from './testing/codes.js';
import { toJsonSchema } from './plugins/openapi.js';

const fieldsOf = (schema) =>
  [schema, ...(schema.anyOf ?? schema.allOf ?? [])].flatMap((form) =>
    Object.keys(form.properties ?? {}),
  );
const bodyFields = ({ schemas }) => (schemas.body ? fieldsOf(toJsonSchema(schemas.body)) : []);
const contentOf = (body) => JSON.stringify(body, (name, value) => value ?? undefined);

/** Valid bodies that keep the `id` and `status` and say something else. */
function changesTo(body, schema) {
  const sent = schema.parse(body);
  const settings = { count: 12, seed: 1, realValues: [] };
  return variantsOf({ body }, { body: schema }, settings)
    .map((variant) => variant.body)
    .filter((changed) => {
      const { data } = schema.safeParse(JSON.parse(JSON.stringify(changed ?? null)));
      if (!data || data.id !== sent.id || data.status !== sent.status) return false;
      return ![sent, { status: sent.status }].map(contentOf).includes(contentOf(data));
    });
}

test('a repeat gives the first result, and a changed one is refused and names it', async (t) => {
  t.after(catchPrintedCodes().stop);
  const rig = await startRig(t);
  const { app } = rig.server;
  const { paths } = app.swagger();
  const isJob = ({ url }) =>
    JSON.stringify(paths[url.replace(':id', '{id}')]?.get?.responses ?? '').includes('"moves"');
  const creates = rig.routes.filter(
    (route) => route.method === 'POST' && bodyFields(route).includes('id'),
  );
  const moves = rig.routes.filter(
    (route) => route.method === 'PATCH' && isJob(route) && bodyFields(route).length > 1,
  );
  const tried = new Set();
  const refusing = new Set();
  const faults = [];

  const inject = app.inject.bind(app);
  async function injectThenRepeat(options) {
    const { route, input } = rig.read(options.method, options.url, options.payload);
    const isMove = moves.includes(route) && input.body?.status;
    const kind = `${route?.name} ${input.body?.status ?? ''}`;
    if (!(isMove || creates.includes(route)) || tried.has(kind)) return inject(options);

    const body = isMove ? input.body : { id: randomUUID(), ...input.body };
    const send = (payload) => inject({ ...options, payload });
    const first = await send(body);
    if (first.statusCode >= 400) return first;
    tried.add(kind);
    for (const changed of changesTo(body, route.schemas.body)) {
      const reply = await send(changed);
      const { reason, params } = reply.json();
      if (reply.statusCode < 400) faults.push(`${kind} took ${contentOf(changed).slice(0, 200)}`);
      if (reason !== 'already_received') continue;
      assert.deepEqual([reply.statusCode, params.id], [409, body.id ?? input.params.id]);
      refusing.add(route.name);
    }
    assert.deepEqual((await send(body)).json(), first.json(), kind);
    return first;
  }
  app.inject = injectThenRepeat;

  const world = await createAccessWorld(rig.server);
  await fillDemo(app);
  const reading = { vehicleId: world.vehicle.id, date: '2027-01-06', odometerKm: 1000 };
  await world.owner.create('/odometer-readings', reading);
  const rows = await loadAccessRows(world);
  const people = await readPeople(app.db);
  const ordinary = ordinaryValues(app.clock.now());
  for (const row of rows) {
    const [method, path] = row.route.split(' ');
    const { route, input } = rig.read(method, row.url ?? path, row.body);
    if (![...creates, ...moves].includes(route)) continue;
    const payload = completed(route.schemas.body, input.body, ordinary);
    delete payload.id;
    for (const userId of [
      ...people.concernedWith(input),
      world.owner.user.id,
      ...people.roleHolders,
    ]) {
      if (refusing.has(route.name)) break;
      const authorization = `Bearer ${app.tokens.accessTokenFor(userId, randomUUID())}`;
      await app.inject({ method, url: row.url ?? path, headers: { authorization }, payload });
    }
  }

  assert.ok(creates.length >= 15 && moves.length >= 4, 'The routes were not found.');
  const missed = [...creates, ...moves]
    .map(({ name }) => name)
    .filter((name) => !refusing.has(name));
  // A route is missed when it lacks `refuseChangedCreate`, or no sample or access case gets through it.
  assert.deepEqual({ missed, faults }, { missed: [], faults: [] });
});
