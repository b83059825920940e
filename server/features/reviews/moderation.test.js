import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProvider } from '../../samples/providers.js';
import { signUpAdmin } from '../../testing/desk.js';
import { addSampleJob } from '../../testing/sampleJob.js';
import { serverFor } from '../../testing/server.js';

const why = { reason: 'Abusive' };

test('a reported review is hidden and shown again, and the rating follows', async (t) => {
  const server = await serverFor(t);
  const [author, reader] = [await server.signUp(), await server.signUp()];
  const [admin, holder] = [await signUpAdmin(server), await signUpAdmin(server)];
  const garage = await addProvider(server.app, holder, 'garage');
  const write = (stars) =>
    author.create('/reviews', { ...addSampleJob(server.app, author, garage), stars });
  await write(5);
  const path = `/reviews/${(await write(1)).id}`;
  async function shown() {
    const { ratingAvg, ratingCount } = await reader.must('GET', `/garages/${garage.id}`);
    const { items } = await author.must('GET', `/reviews?providerId=${garage.id}`);
    return [ratingAvg, ratingCount, items.length];
  }
  const queue = async (query = '') => (await admin.must('GET', `/admin/reviews${query}`)).items;

  for (const one of [reader, reader, holder]) await one.create(`${path}/report`, why);
  assert.equal((await queue())[0].reportCount, 2);
  assert.deepEqual(await shown(), [3, 2, 2]);
  assert.equal((await holder.post(`/admin${path}/hide`, why)).body.reason, 'own_review_decision');

  await admin.create(`/admin${path}/hide`, why);
  await admin.create(`/admin${path}/hide`, why);
  assert.ok((await author.must('PATCH', path, { stars: 3 })).hiddenAt);
  assert.deepEqual(await shown(), [5, 1, 1]);
  assert.equal((await reader.get(path)).status, 404);
  assert.deepEqual([(await queue()).length, (await queue('?hidden=true')).length], [0, 1]);
  assert.deepEqual((await author.must('GET', '/notices')).items[0].params, why);

  await admin.create(`/admin${path}/keep`, why);
  assert.deepEqual(await shown(), [4, 2, 2]);
  assert.equal((await admin.must('GET', '/admin/acts')).items.length, 2);
});
