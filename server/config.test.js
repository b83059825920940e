import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config.js';

test('the defaults are safe', () => {
  const { host, databaseUrl, trustedProxies, smsCountries } = readConfig({ HOST: '' });
  assert.deepEqual(
    [host, databaseUrl, trustedProxies, smsCountries],
    ['127.0.0.1', undefined, undefined, ['TZ']],
  );
});

test('each bad setting is named, and its value is not repeated', () => {
  const environment = { PORT: 'eighty', DATABASE_URL: 'mysql://u:hunter2@db', LOG_LEVEL: 'loud' };
  assert.throws(
    () => readConfig(environment),
    ({ message }) =>
      Object.keys(environment).every((name) => message.includes(name)) &&
      !message.includes('hunter2'),
  );
  assert.throws(() => readConfig({ SMTP_URL: 'smtp://127.0.0.1' }), /MAIL_FROM/);
  for (const TRUSTED_PROXIES of ['true', 'dead', '300.1.1.1', '0.0.0.0/0', '10.0.0.0/33', '::1,']) {
    assert.throws(() => readConfig({ TRUSTED_PROXIES }), /TRUSTED_PROXIES/);
  }
});
