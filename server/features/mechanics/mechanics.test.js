import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMechanic } from '../../samples/mechanics.js';
import { addProvider } from '../../samples/providers.js';
import { serverFor } from '../../testing/server.js';
import { deleteAccount } from '../account/deletion.js';

async function garageWith(server, account) {
  const operator = await server.signUp();
  const garage = await addProvider(server.app, operator, 'garage');
  return {
    operator,
    garage,
    mechanic: await addMechanic(operator, garage.id, account ?? operator),
  };
}

const isMechanic = async (account) => (await account.must('GET', '/me')).roles.includes('mechanic');
const itemsOf = async (account, url) => (await account.must('GET', url)).items;
const noticeOf = async (account, wanted) =>
  (await itemsOf(account, '/notices')).find(({ type }) => type === wanted);

test('the role lasts until the last garage is left, and the other side is told', async (t) => {
  const server = await serverFor(t);
  const account = await server.signUp({ displayName: 'Sample mechanic' });
  const [first, second] = [await garageWith(server, account), await garageWith(server, account)];
  assert.equal((await itemsOf(account, '/mechanics?as=mechanic')).length, 2);
  assert.equal((await second.operator.delete(`/mechanics/${first.mechanic.id}`)).status, 404);

  await first.operator.must('DELETE', `/mechanics/${first.mechanic.id}`);
  assert.equal(await isMechanic(account), true);
  assert.deepEqual((await noticeOf(account, 'mechanicRemoved')).params, { name: 'Sample garage' });

  await account.must('DELETE', `/mechanics/${second.mechanic.id}`);
  assert.equal(await isMechanic(account), false);
  assert.deepEqual(await itemsOf(second.operator, '/mechanics'), []);
  assert.equal((await noticeOf(second.operator, 'mechanicLeft')).params.name, 'Sample mechanic');
});

test('two removals at once take the role away', async (t) => {
  const server = await serverFor(t);
  const account = await server.signUp();
  const garages = [await garageWith(server, account), await garageWith(server, account)];
  await Promise.all(
    garages.map(({ operator, mechanic }) => operator.must('DELETE', `/mechanics/${mechanic.id}`)),
  );
  assert.equal(await isMechanic(account), false);
});

test('an operator can be their own mechanic, once', async (t) => {
  const server = await serverFor(t);
  const { operator, garage, mechanic } = await garageWith(server);
  await addMechanic(operator, garage.id, operator);
  assert.deepEqual(await itemsOf(operator, '/mechanics'), [mechanic]);
  assert.equal(await isMechanic(operator), true);
});

test('deleting either account ends the post, and leaves no name in the notice', async (t) => {
  const server = await serverFor(t);
  const account = await server.signUp();
  const closed = await garageWith(server, account);
  await deleteAccount(server.app, closed.operator.user.id);
  assert.equal(await isMechanic(account), false);
  assert.deepEqual((await noticeOf(account, 'mechanicRemoved')).params, { context: 'unnamed' });

  const { operator } = await garageWith(server, account);
  await deleteAccount(server.app, account.user.id);
  assert.deepEqual(await itemsOf(operator, '/mechanics'), []);
  assert.deepEqual((await noticeOf(operator, 'mechanicLeft')).params, { context: 'unnamed' });
});
