import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProvider } from '../../samples/providers.js';
import { addSampleJob } from '../../testing/sampleJob.js';
import { serverFor } from '../../testing/server.js';

async function setUp(t) {
  const server = await serverFor(t);
  const [owner, operator] = [await server.signUp(), await server.signUp()];
  const garage = await addProvider(server.app, operator, 'garage');
  return {
    owner,
    operator,
    garage,
    job: (who, fields) => addSampleJob(server.app, who, garage, fields),
  };
}

const statusesOf = (replies) => replies.map(({ status }) => status).sort();

test('the average stays right under concurrent reviews, repeats and edits', async (t) => {
  const { owner, garage, job } = await setUp(t);
  const bodies = Array.from({ length: 10 }, () => ({ ...job(owner), stars: 4 }));
  const replies = await Promise.all(
    [...bodies, ...bodies].map((body) => owner.post('/reviews', body)),
  );
  assert.deepEqual(statusesOf(replies), [...Array(10).fill(201), ...Array(10).fill(409)]);
  const edits = replies
    .filter(({ status }) => status === 201)
    .flatMap(({ body }) =>
      [1, 5, 2].map((stars) => owner.must('PATCH', `/reviews/${body.id}`, { stars })),
    );
  await Promise.all(edits);
  const { items } = await owner.must('GET', `/reviews?providerId=${garage.id}`);
  const { ratingAvg, ratingCount } = await owner.must('GET', `/garages/${garage.id}`);
  assert.deepEqual(
    [ratingAvg, ratingCount],
    [items.reduce((sum, { stars }) => sum + stars, 0) / 10, 10],
  );
});

test("only a completed job of someone else's business is reviewed, and each writes their own part", async (t) => {
  const { owner, operator, job } = await setUp(t);
  const review = (who, fields) => who.post('/reviews', { ...job(who, fields), stars: 5 });
  assert.equal((await review(owner, { completed: false })).body.reason, 'review_too_early');
  assert.equal((await review(operator)).body.reason, 'own_business_review');
  assert.equal((await review(owner, { ownBusiness: true })).status, 403);

  const url = `/reviews/${(await review(owner)).body.id}`;
  assert.equal((await operator.patch(url, { stars: 1 })).status, 403);
  assert.equal((await owner.patch(url, { reply: 'Thanks' })).status, 403);
  const seen = await operator.must('PATCH', url, { reply: 'Thanks' });
  assert.deepEqual([seen.reply, seen.authorName, seen.authorId], ['Thanks', 'Sample', undefined]);
});
