// An admin gives an account a new contact. Whoever has that contact can open the account's papers,
// so it takes effect only after a wait in which the holder is told and can object.
import { randomUUID } from 'node:crypto';
import { CHANNEL_OF } from '../../../domain/account.js';
import { CONTACT_WAIT_DAYS, LONG_CONTACT_WAIT_DAYS } from '../../../domain/desk.js';
import { formatDate } from '../../../domain/formatDate.js';
import { conflict } from '../../../domain/refusal.js';
import { dateInTanzania, DAY, later } from '../../../domain/time.js';
import { lockRow } from '../../database/portable.js';
import { textsIn } from '../../texts.js';
import { giveContact } from '../account/contacts.js';
import { isEmpty } from '../account/emptyAccount.js';
import { adminIds } from '../providers/queries.js';
import { hasRole } from '../sessions/users.js';
import { findHolder } from '../signIn/codes.js';
import { accountsWith, assertNotSuspended, findRequest, lockAccount } from './accounts.js';
import { recordAct, tellContacts } from './acts.js';

const NOTICE = 'newContact';
// A warning that goes out later than this would leave too little time to object.
const WARNING_LIFE = 3 * DAY;

/** Enough for its holder to recognise it. */
export const hintOf = ({ kind, value }) =>
  kind === 'phone' ? `…${value.slice(-3)}` : `${value[0]}…${value.slice(value.indexOf('@'))}`;

/** Also a contact that an admin has lately taken off their own account. */
async function isAnAdmins(tx, contact) {
  const changes = tx.selectFrom('contactChanges').select('userId as id');
  const former = await changes.where('former', '=', contact.value).execute();
  const admins = await adminIds(tx);
  return [...(await accountsWith(tx, contact)), ...former].some(({ id }) => admins.includes(id));
}

/** Why the account cannot have this contact, or null. */
async function obstacleTo(tx, user, contact) {
  if (await isAnAdmins(tx, contact)) return 'contact_of_admin';
  const holder = await findHolder(tx, contact);
  if (!holder || holder.id === user.id) return null;
  return (await isEmpty(tx, await lockRow(tx, 'users', holder.id))) ? null : 'contact_taken';
}

async function waitOf(tx, user) {
  const unheard = await tx
    .selectFrom('deskActs')
    .select('id')
    .where((eb) => eb.and({ userId: user.id, act: 'suspended' }))
    .where('createdAt', '>=', user.lastUsedAt ?? '')
    .executeTakeFirst();
  return (unheard ? LONG_CONTACT_WAIT_DAYS : CONTACT_WAIT_DAYS) * DAY;
}

/** Tells the account's devices and contacts, and gives the columns of the wait that this starts. */
async function startWait(app, tx, user, contact) {
  const now = app.clock.now();
  const wait = { warningKey: randomUUID(), dueAt: later(now, await waitOf(tx, user)) };
  const date = dateInTanzania(wait.dueAt);
  await app.notices.retract(tx, [user.id], NOTICE);
  await app.notices.send(tx, [
    {
      userId: user.id,
      key: NOTICE,
      type: 'newContactAsked',
      params: { date, hint: hintOf(contact) },
      link: 'account/new-contact',
    },
  ]);
  const t = textsIn(user.language);
  await tellContacts(app, tx, user, {
    key: wait.warningKey,
    subject: t('deskMessage.asked.subject'),
    text: t('deskMessage.asked.text', { date: formatDate(date, user.language) }),
    expiresAt: later(now, WARNING_LIFE),
  });
  return wait;
}

const warningsOf = ({ warningKey }) => [
  'id',
  'in',
  Object.values(CHANNEL_OF).map((channel) => `${channel}/${warningKey}`),
];

export async function requestContact(app, tx, { userId, actorId, contact, reason }) {
  const user = await lockAccount(tx, userId);
  assertNotSuspended(user);
  const waiting = await findRequest(tx, userId);
  if (waiting?.value === contact.value) return;
  if (waiting) throw conflict('contact_waits');
  const obstacle = await obstacleTo(tx, user, contact);
  if (obstacle) throw conflict(obstacle);
  const wait = await startWait(app, tx, user, contact);
  await tx
    .insertInto('contactRequests')
    .values({ id: userId, ...contact, former: user[contact.kind], adminId: actorId, ...wait })
    .execute();
  const act = { act: 'contactAsked', userId, actorId, reason, detail: contact.value };
  await recordAct(app, tx, act);
}

/** Ends the account's request, if it has one, as `act`. The account is locked. */
export async function endRequest(app, tx, { userId, ...act }) {
  const request = await findRequest(tx, userId);
  if (!request) return;
  await tx.deleteFrom('contactRequests').where('id', '=', userId).execute();
  const warnings = tx.deleteFrom('messages').where(...warningsOf(request));
  await warnings.where('status', '=', 'queued').execute();
  await app.notices.revise(tx, { userId, key: NOTICE }, () => null);
  await recordAct(app, tx, { userId, ...act, detail: request.value });
}

export async function objectToContact(app, tx, userId) {
  await lockRow(tx, 'users', userId);
  const request = await findRequest(tx, userId);
  if (!request) throw conflict('nothing_to_stop');
  await endRequest(app, tx, { userId, actorId: userId, act: 'contactObjected' });
  const notice = {
    key: `objection:${request.warningKey}`,
    type: 'newContactObjected',
    link: `admin/accounts/${userId}`,
  };
  const admins = await adminIds(tx);
  await app.notices.send(
    tx,
    admins.map((adminId) => ({ ...notice, userId: adminId })),
  );
}

async function mayStillChange(tx, user, request) {
  const changedByHolder = user[request.kind] && user[request.kind] !== request.former;
  if (changedByHolder || (await hasRole(tx, user.id, 'admin'))) return false;
  return !(await obstacleTo(tx, user, request));
}

export async function finishRequest(app, tx, { id: userId }, now) {
  const user = await lockRow(tx, 'users', userId);
  const request = await findRequest(tx, userId);
  if (!request || request.dueAt > now) return;
  if (!(await mayStillChange(tx, user, request))) {
    await endRequest(app, tx, { userId, act: 'contactDropped' });
    return;
  }
  const unsent = tx
    .selectFrom('messages')
    .select('id')
    .where(...warningsOf(request))
    .where('status', 'in', ['queued', 'held', 'expired']);
  // Nobody can object to what a gateway's outage kept from them.
  if (await unsent.executeTakeFirst()) {
    const wait = await startWait(app, tx, user, request);
    await tx.updateTable('contactRequests').set(wait).where('id', '=', userId).execute();
    return;
  }
  await endRequest(app, tx, { userId, act: 'contactGiven' });
  const changed = await giveContact(app, tx, user, request);
  const t = textsIn(user.language);
  await tellContacts(app, tx, changed, {
    subject: t('contactChanged.subject'),
    text: t('deskMessage.given'),
  });
  const key = `newContact:${request.warningKey}`;
  const params = { hint: hintOf(request) };
  await app.notices.send(tx, [{ userId, key, type: 'newContactGiven', params, link: 'account' }]);
}
