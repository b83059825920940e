import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/server.js';
import { html } from './html.js';
import * as site from './servePages.js';

const WORDS = `<script>"a" & 'b'</script>`;
const schema = { params: site.tokenParams, querystring: site.languageQuery };
const extend = async (app) => {
  await site.servePages(app, 'sample', (pages) => {
    pages.get('/:token', { schema }, ({ query: { language = 'sw' } }, reply) =>
      site.sendPage(reply, { language, title: WORDS, body: html`<p>${[WORDS, null, 0]}</p>` }),
    );
    pages.post('/:token', { schema }, ({ body }) => Promise.reject(new Error(body.word)));
  });
};
const token = site.newPageToken();
const url = site.pagePath('sample', token);
const headers = { accept: 'text/html' };

test('a page keeps words as text, and itself from search engines and referrers', async (t) => {
  const { app } = await serverFor(t, { extend });
  const page = await app.inject({ url: `${url}?language=en&fbclid=1` });
  assert.match(page.body, /lang="en"[^]*<p>&lt;script&gt;&quot;a&quot; &amp; &#39;b&#39;.*;0<\/p>/);
  assert.doesNotMatch(page.body, /<script/);
  assert.equal(page.headers['x-robots-tag'], 'noindex, nofollow');
  assert.equal(page.headers['referrer-policy'], 'no-referrer');
  assert.equal(page.headers['cache-control'], 'no-store');
  assert.match(page.headers['content-security-policy'], /^default-src 'none'/);

  for (const wrong of [url.slice(0, -1), `${url}/more`]) {
    const gone = await app.inject({ url: wrong, headers });
    assert.equal(gone.statusCode, 404);
    assert.match(gone.body, /Kiungo hiki[^]*This link/);
  }
});

test('a failure is logged without the token', async (t) => {
  const logged = [];
  const { app } = await serverFor(t, { extend, logStream: { write: (line) => logged.push(line) } });
  const form = { ...headers, 'content-type': 'application/x-www-form-urlencoded' };
  const reply = await app.inject({ method: 'POST', url, headers: form, payload: 'word=a+fault' });
  assert.equal(reply.statusCode, 500);
  assert.match(logged.join(), /a fault/);
  assert.ok(!logged.join().includes(token));
});

test('guesses at a link are limited', async (t) => {
  const { app } = await serverFor(t, { extend, env: { RATE_LIMIT_PER_MINUTE: '10' } });
  const statuses = [];
  for (const guess of ['a', 'b', 'c']) {
    statuses.push((await app.inject({ url: site.pagePath('sample', guess), headers })).statusCode);
  }
  assert.deepEqual(statuses, [404, 404, 429]);
});
