import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { serverFor } from '../testing/server.js';
import { buildDemo } from './buildDemo.js';

test('the demo opens no stored data and no real sender, and leaves nothing', async (t) => {
  const real = await serverFor(t);
  const senders = { kannelUrl: 'http://127.0.0.1', smtpUrl: 'smtp://127.0.0.1' };
  const demo = await buildDemo({ ...real.config, ...senders });
  await demo.close();

  assert.deepEqual(['sms', 'email'].filter(demo.messages.hasSender), []);
  assert.deepEqual(await real.app.db.selectFrom('users').select('id').execute(), []);
  assert.deepEqual([real.config.dataDir, demo.config.dataDir].map(existsSync), [true, false]);
});
