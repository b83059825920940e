import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  INVITATION_LIFE_DAYS,
  MAX_INVITATIONS_A_DAY,
  MAX_INVITATIONS_A_DAY_TO_ONE,
  MAX_WAITING_INVITATIONS,
} from '../../../domain/invitations.js';
import { DAY } from '../../../domain/time.js';
import { inviteAccount } from '../../samples/invitations.js';
import { addProvider, decideAsAdmin } from '../../samples/providers.js';
import { catchPrintedCodes } from '../../testing/codes.js';
import { serverFor } from '../../testing/server.js';
import { deleteAccount } from '../account/deletion.js';

async function setUp(t) {
  const server = await serverFor(t);
  const operator = await server.signUp();
  const garage = await addProvider(server.app, operator, 'garage');
  const subject = { kind: 'mechanic', subjectId: garage.id };
  return {
    server,
    operator,
    garage,
    subject,
    invitee: await server.signUp({ phone: '+255754000111', displayName: 'Sample invitee' }),
    invite: (contact) => operator.post('/invitations', { ...subject, ...contact }),
    sent: () => itemsOf(operator, `/invitations/sent?${new URLSearchParams(subject)}`),
  };
}

const itemsOf = async (account, url) => (await account.must('GET', url)).items;
const answer = (account, { id }, status) => account.patch(`/invitations/${id}`, { status });
const noticeTypes = async (account) => (await itemsOf(account, '/notices')).map(({ type }) => type);

test('inviting does not show whether a contact has an account', async (t) => {
  const { invite, invitee } = await setUp(t);
  const known = await invite({ phone: '0754 000 111' });
  const unknown = await invite({ phone: '0754 000 222' });
  const shape = ({ status, body }) => ({ status, ...body, id: null, phone: null });
  assert.deepEqual(shape(known), shape(unknown));
  assert.equal(known.status, 201);
  assert.deepEqual(await itemsOf(invitee, '/invitations'), [known.body]);
  assert.deepEqual(await noticeTypes(invitee), ['invited']);
});

test('someone who signs up later finds the invitation and its notice', async (t) => {
  const { server, invite } = await setUp(t);
  const codes = catchPrintedCodes();
  t.after(codes.stop);
  const email = 'later@example.com';
  await invite({ email: ' Later@Example.com ' });
  await server.anonymous.create('/auth/code', { email });
  const session = await server.anonymous.create('/auth/verify', { email, code: codes.last(email) });
  const newcomer = await server.signIn(session);
  assert.deepEqual(await noticeTypes(newcomer), ['invited']);
  const [invitation] = await itemsOf(newcomer, '/invitations');
  assert.equal((await answer(newcomer, invitation, 'accepted')).status, 200);
});

test('inviting twice makes one invitation and one notice', async (t) => {
  const { invite, invitee, sent } = await setUp(t);
  await Promise.all([invite({ phone: '0754000111' }), invite({ phone: '+255 754 000 111' })]);
  assert.equal((await sent()).length, 1);
  assert.deepEqual(await noticeTypes(invitee), ['invited']);
});

test('a declined, withdrawn or expired invitation cannot be accepted', async (t) => {
  const { server, operator, invitee, subject, sent } = await setUp(t);
  const endings = [
    (invitation) => answer(invitee, invitation, 'declined'),
    ({ id }) => operator.must('DELETE', `/invitations/${id}`),
    () => server.clock.advance(INVITATION_LIFE_DAYS * DAY),
  ];
  for (const end of endings) {
    const invitation = await inviteAccount(operator, invitee, subject);
    await end(invitation);
    assert.equal((await answer(invitee, invitation, 'accepted')).body.reason, 'invitation_gone');
    assert.deepEqual([await sent(), await itemsOf(invitee, '/invitations')], [[], []]);
  }
  assert.deepEqual(await itemsOf(operator, '/mechanics'), []);
  assert.ok(!(await noticeTypes(operator)).includes('invitationAccepted'));
});

test('an invitation lapses with the right to make it, and with its maker', async (t) => {
  const { server, operator, garage, invitee, subject, invite } = await setUp(t);
  const invitation = await inviteAccount(operator, invitee, subject);
  await decideAsAdmin(server.app, garage, 'Licence expired');
  assert.equal((await answer(invitee, invitation, 'accepted')).status, 409);
  assert.equal((await invite({ email: 'other@example.com' })).status, 403);
  await deleteAccount(server.app, operator.user.id);
  assert.deepEqual(await itemsOf(invitee, '/invitations'), []);
});

test('of an acceptance and a withdrawal at once, one wins', async (t) => {
  const { operator, invitee, subject } = await setUp(t);
  const invitation = await inviteAccount(operator, invitee, subject);
  const [accepted, withdrawn] = await Promise.all([
    answer(invitee, invitation, 'accepted'),
    operator.delete(`/invitations/${invitation.id}`),
  ]);
  assert.ok(['200,404', '404,204'].includes(`${[accepted.status, withdrawn.status]}`));
  assert.equal((await itemsOf(operator, '/mechanics')).length, accepted.status === 200 ? 1 : 0);
});

test('invitations are limited for each contact, each subject and each day', async (t) => {
  const { server, operator, invite, sent } = await setUp(t);
  const statusesOf = async (count, emailOf) => {
    const tries = Array.from({ length: count }, (_, n) => invite({ email: emailOf(n) }));
    return (await Promise.all(tries)).map(({ status }) => status).sort();
  };
  const allButOne = (count, refusal) => [...Array(count).fill(201), refusal];
  const withdrawAll = async () => {
    for (const { id } of await sent()) await operator.must('DELETE', `/invitations/${id}`);
  };

  const toOne = MAX_INVITATIONS_A_DAY_TO_ONE;
  assert.deepEqual(await statusesOf(toOne + 1, () => 'a@example.com'), allButOne(toOne, 429));
  await withdrawAll();
  const waiting = MAX_WAITING_INVITATIONS;
  assert.deepEqual(
    await statusesOf(waiting + 1, (n) => `b${n}@example.com`),
    allButOne(waiting, 409),
  );
  await withdrawAll();
  const left = MAX_INVITATIONS_A_DAY - toOne - waiting;
  assert.deepEqual(await statusesOf(left + 1, (n) => `c${n}@example.com`), allButOne(left, 429));
  await server.clock.advance(DAY);
  assert.equal((await invite({ email: 'a@example.com' })).status, 201);
});

test('a bad contact or an unknown kind is refused by field', async (t) => {
  const { invite } = await setUp(t);
  assert.deepEqual((await invite({ phone: '12' })).body.fields, { phone: 'phone_invalid' });
  assert.deepEqual((await invite({})).body.fields, { phone: 'one_contact' });
  const odd = await invite({ email: 'a@example.com', kind: 'constructor' });
  assert.deepEqual(odd.body.fields, { kind: 'not_valid' });
});
