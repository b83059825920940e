import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractText } from 'unpdf';
import { MAX_QUOTE_ITEMS } from '../../../domain/bookings/quotes.js';
import { createBookingWorld, SAMPLE_WORK } from '../../samples/bookings.js';
import { serverFor } from '../../testing/server.js';

const headers = { accept: 'text/html', 'content-type': 'application/x-www-form-urlencoded' };

async function setUp(t) {
  const server = await serverFor(t);
  const world = await createBookingWorld(server);
  const open = (url) => server.app.inject({ url, headers });
  return {
    ...world,
    open,
    read: async (url) => (await open(url)).body,
    post: (url, status) =>
      server.app.inject({ method: 'POST', url, headers, payload: `status=${status}` }),
    quote: ({ id }, amountTzs) =>
      world.operator.create(`/bookings/${id}/quotes`, {
        items: [{ description: '<b>Pads', amountTzs }],
      }),
    answersOf: async ({ id }) =>
      (await world.operator.must('GET', `/bookings/${id}`)).quotes.map(({ status }) => status),
  };
}

const actionIn = (page) => /action="(.+?)"/.exec(page)[1];

test('the link approves only the quote that was read, and only by a post', async (t) => {
  const { walkIn, open, read, post, quote, answersOf } = await setUp(t);
  const card = await walkIn({ description: '<img src=x>', customerName: 'Sample name' });
  await quote(card, 50_000);
  const first = await read(card.pageUrl);
  assert.match(first, /&lt;img src=x&gt;[^]*&lt;b&gt;Pads/);
  assert.doesNotMatch(first, /<img|<b>|<script|Sample name/);
  assert.equal((await open(`${actionIn(first)}&status=approved`)).statusCode, 404);

  await quote(card, 90_000);
  const second = await read((await post(actionIn(first), 'approved')).headers.location);
  assert.match(second, /Your answer was not recorded[^]*90,000/);
  assert.deepEqual(await answersOf(card), ['replaced', 'pending']);

  for (const tap of [1, 2]) {
    const after = await read((await post(actionIn(second), 'approved')).headers.location);
    assert.doesNotMatch(after, /<form|not recorded/, `tap ${tap}`);
  }
  await post(actionIn(second), 'declined');
  assert.deepEqual(await answersOf(card), ['replaced', 'approved']);
});

test("a garage cannot use a booking's link to approve its own quote", async (t) => {
  const { book, read, post, quote, answersOf } = await setUp(t);
  const booking = await quote(await book({}, 'accepted'), 50_000);
  assert.doesNotMatch(await read(booking.pageUrl), /<form/);
  const reply = await post(`${booking.pageUrl}/quotes/${booking.quotes[0].id}`, 'approved');
  assert.equal(reply.statusCode, 403);
  assert.deepEqual(await answersOf(booking), ['pending']);
});

test('the bill is a page, a text and a PDF, in either language, with its old version', async (t) => {
  const { operator, walkIn, open, read } = await setUp(t);
  const { id, billUrl } = await walkIn({}, 'in_progress', 'completed');
  await operator.must('PATCH', `/bookings/${id}/bill`, { version: 1, discountTzs: 5000 });
  await operator.create('/payments', { jobCardId: id, amountTzs: 30_000, method: 'cash' });
  for (const [language, words] of [
    [
      'en',
      /Bill 0001[^]*128,500[^]*Oil and filter[^]*90,000[^]*60,000[^]*95,000[^]*not a tax receipt/,
    ],
    ['sw', /Bili 0001[^]*Taslimu[^]*60,000[^]*si risiti ya kodi/],
  ]) {
    const query = `?language=${language}`;
    const { rawPayload } = await open(`${billUrl}/bill.pdf${query}`);
    assert.match((await extractText(new Uint8Array(rawPayload))).text.join(), words);
    assert.match(await read(billUrl + query), words);
    assert.match(await read(`${billUrl}/bill.txt${query}`), words);
  }
  const old = await read(`${billUrl}?version=1`);
  assert.match(old, /has replaced this one/);
  assert.doesNotMatch(old, /Left to pay/);
});

test("a bill gives the garage's address and phone, also in print", async (t) => {
  const { walkIn, open, read } = await setUp(t);
  const { billUrl } = await walkIn({}, 'in_progress', 'completed');
  const { rawPayload } = await open(`${billUrl}/bill.pdf`);
  for (const text of [
    (await extractText(new Uint8Array(rawPayload))).text.join(),
    await read(`${billUrl}/bill.txt`),
    (await read(billUrl)).replace(/<section class="card screen-only">[^]*?<\/section>/, ''),
  ]) {
    assert.match(text, /Sinza, Dar es Salaam · .*700\s000\s001/);
  }
});

test('the longest bill is under 30 KB', async (t) => {
  const { operator, walkIn, open } = await setUp(t);
  const card = await walkIn({}, 'in_progress');
  const path = `/bookings/${card.id}`;
  const items = Array(MAX_QUOTE_ITEMS).fill({ description: 'w'.repeat(80), amountTzs: 1_000_000 });
  await operator.create(`${path}/quotes`, { items, inPerson: true });
  await operator.must('PATCH', path, {
    ...SAMPLE_WORK,
    status: 'completed',
    description: 'w'.repeat(2000),
  });
  for (let version = 1; version < 20; version += 1) {
    await operator.must('PATCH', `${path}/bill`, { version, discountTzs: version });
  }
  for (let part = 0; part < 50; part += 1) {
    await operator.create('/payments', {
      jobCardId: card.id,
      amountTzs: 1000,
      method: 'mobile_money',
    });
  }
  assert.ok((await open(`${card.pageUrl}?language=sw`)).rawPayload.length < 30_000);
});
