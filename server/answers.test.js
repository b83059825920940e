import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { numberOrNull, pageOf, string } from './answers.js';
import { createBookingWorld } from './samples/bookings.js';
import { serverFor } from './testing/server.js';

/** Gives back what it is sent, as a route that reads a whole row would. */
async function echo(app) {
  const response = { 200: pageOf(z.object({ name: string, km: numberOrNull })) };
  app.post('/echo', { config: { public: true }, schema: { response } }, ({ body }, reply) =>
    reply.code(body.status ?? 200).send({ items: [body.item], nextCursor: null }),
  );
}

test('every route declares its answers, and OpenAPI shows them', async (t) => {
  const undeclared = [];
  const onRoute = ({ method, url, schema }) =>
    schema?.hide || schema?.response || undeclared.push(`${method} ${url}`);
  const server = await serverFor(t, { prepare: (app) => app.addHook('onRoute', onRoute) });
  assert.deepEqual(undeclared, []);

  const { paths } = await server.anonymous.must('GET', '/openapi.json');
  const fieldsOf = (path) =>
    paths[path].get.responses[200].content['application/json'].schema.properties;
  assert.deepEqual(fieldsOf('/bookings/{id}').notes, { type: 'string', nullable: true });
  assert.ok(fieldsOf('/documents').items.items.properties.expiryDate);
  assert.ok(paths['/vehicles/{id}/history.pdf'].get.responses[200].content['application/pdf']);
  assert.deepEqual(paths['/parts/{id}'].delete.responses[204], { description: 'Done' });
});

test('a new column reaches no party, by a route or by the download of their data', async (t) => {
  const server = await serverFor(t, { checked: false });
  const { operator, book } = await createBookingWorld(server);
  const before = await operator.must('GET', `/bookings/${(await book()).id}`);
  const { db, accountData } = server.app;
  await db.schema.alterTable('bookings').addColumn('secret', 'text').execute();

  assert.deepEqual((await operator.must('GET', '/bookings')).items, [before]);
  const collected = await accountData.parts.get('bookings').collect(db, operator.user.id);
  assert.deepEqual(collected, [before]);
});

test('declared values leave as they are, even where they differ from the declaration', async (t) => {
  const server = await serverFor(t, { checked: false, extend: echo });
  const { items } = await server.anonymous.create('/echo', {
    item: { name: null, km: '7', pin: 1 },
  });
  assert.deepEqual(items, [{ name: null, km: '7' }]);
});

test('a test server fails an answer that differs from its declaration, and says where', async (t) => {
  const logged = [];
  const logStream = { write: (line) => logged.push(JSON.parse(line).err.message) };
  const { anonymous } = await serverFor(t, { extend: echo, logStream });
  const item = { name: 'IST', km: null };
  assert.deepEqual((await anonymous.create('/echo', { item })).items, [item]);

  for (const [body, message] of [
    [{ item: { ...item, pin: 1 } }, /to declare[^]*\+ +pin/],
    [{ item: { ...item, name: null } }, /POST \/echo differs .* items\.0\.name/],
    [{ item: { name: 'IST' } }, /items\.0\.km/],
    [{ item, status: 201 }, /201 of POST \/echo is not declared/],
  ]) {
    assert.equal((await anonymous.post('/echo', body)).status, 500);
    assert.match(logged.at(-1), message);
  }
});
