import assert from 'node:assert/strict';
import { test } from 'node:test';
import { messageLinks } from './invitations.js';

test('a message reaches the invited contact whole, whatever its words', () => {
  const text = 'Juma & Sons #1 + 50%: https://gari.example.com/app/invitations/1?a=b';
  const byPhone = messageLinks({ phone: '+255700000123' }, text);
  const byEmail = messageLinks({ email: 'a+b@example.com' }, text);
  const read = (link, name) => [new URL(link).pathname, new URL(link).searchParams.get(name)];
  assert.deepEqual(read(byPhone.whatsapp, 'text'), ['/255700000123', text]);
  assert.deepEqual(read(byPhone.sms, 'body'), ['+255700000123', text]);
  assert.deepEqual(read(byEmail.email, 'body'), ['a%2Bb@example.com', text]);
});
