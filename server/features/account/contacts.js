import { randomUUID } from 'node:crypto';
import { CHANNEL_OF, CONTACT_KINDS } from '../../../domain/account.js';
import { conflict } from '../../../domain/refusal.js';
import { ENDING } from '../../../domain/sessionEndings.js';
import { later } from '../../../domain/time.js';
import { lockRow } from '../../database/portable.js';
import { textsIn } from '../../texts.js';
import { closeInvitationsTo } from '../invitations/answer.js';
import { dropUnsent } from '../messages/outbox.js';
import { endSessionsStartedAfter } from '../sessions/sessions.js';
import { findHolder } from '../signIn/codes.js';
import { changesOf, forgetChanges, giveUpUndo, noteChange, WEEK } from './contactChanges.js';
import { takeFromEmptyAccount } from './emptyAccount.js';
import { saveUser } from './profile.js';

/** Sends a text of `contactChanged` to one contact. None names a new contact, as a thief may read it. */
function warn(app, tx, user, kind, wording) {
  const t = textsIn(user.language);
  return app.messages.queue(tx, [
    {
      key: `contactChanged:${randomUUID()}`,
      userId: user.id,
      channel: CHANNEL_OF[kind],
      to: user[kind],
      subject: t('contactChanged.subject'),
      text: t(`contactChanged.${wording}`),
    },
  ]);
}

/** A number that is given with its code, or removed, is no longer in doubt. */
const fieldsFor = (kind, value) => ({
  [kind]: value,
  ...(kind === 'phone' && { proofTries: null, returnedAt: null }),
});

async function freeContact(app, tx, contact) {
  const holder = await findHolder(tx, contact);
  if (holder) await takeFromEmptyAccount(app, tx, holder.id, contact);
  await giveUpUndo(tx, contact);
}

/** Adds or replaces the account's phone or e-mail; a null `value` removes it. */
export async function setContact(app, tx, { userId, sessionId }, contact) {
  const { kind, value } = contact;
  const before = await lockRow(tx, 'users', userId);
  if (before[kind] === value) return saveUser(app, tx, userId, fieldsFor(kind, value));
  const after = { ...before, [kind]: value };
  if (!after.phone && !after.email) throw conflict('last_contact');
  if (value) await freeContact(app, tx, contact);
  if (before[kind]) await dropUnsent(tx, userId, before[kind]);
  const mayUndo = await noteChange(tx, before, { kind, sessionId, now: app.clock.now() });
  for (const told of CONTACT_KINDS) {
    await warn(app, tx, before, told, mayUndo && told === kind ? 'undo' : 'text');
  }
  const user = await saveUser(app, tx, userId, fieldsFor(kind, value));
  await app.invitations.tellWaiting(tx, userId);
  return user;
}

/**
 * Takes back `change`, and with it what else an intruder can have done to stay in: the later
 * changes, those that new devices made to the other contact in the week before, and their sign-ins.
 */
export async function undoContactChange(app, tx, change) {
  const user = await lockRow(tx, 'users', change.userId);
  const changes = await changesOf(tx, user.id).execute();
  if (!changes.some(({ id, undoUntil }) => id === change.id && undoUntil)) return;
  const since = later(change.createdAt, -WEEK);
  const undone = changes.filter(
    ({ serial, kind, byNewDevice, createdAt }) =>
      serial >= change.serial || (kind !== change.kind && byNewDevice && createdAt > since),
  );
  for (const kind of CONTACT_KINDS) {
    const first = undone.find((one) => one.kind === kind);
    if (!first) continue;
    const holder = first.undoUntil && (await findHolder(tx, { kind, value: first.former }));
    const value = first.undoUntil && !holder ? first.former : null;
    if (user[kind] && user[kind] !== value) await dropUnsent(tx, user.id, user[kind]);
    await saveUser(app, tx, user.id, fieldsFor(kind, value));
  }
  const ids = undone.map(({ id }) => id);
  await forgetChanges(tx, 'id', 'in', ids);
  await endSessionsStartedAfter(app, tx, user.id, since, ENDING.undone);
}

// Where an account's number is copied for others to call: the table, its account, and the copy.
const COPIES_OF_NUMBER = [
  ['providers', 'userId', 'phone'],
  ['vehicleGrants', 'userId', 'contact'],
  ['hires', 'ownerId', 'contactPhone'],
  ['orders', 'ownerId', 'phone'],
  ['emergencies', 'ownerId', 'callbackPhone'],
];

/** Stops whatever would still lead to a number that is now someone else's. */
async function leaveNumber(app, tx, { id, phone }) {
  await dropUnsent(tx, id, phone);
  // An invitation follows the number, and these may be meant for whoever had it.
  await closeInvitationsTo(app, tx, { phone });
  for (const [table, holder, copy] of COPIES_OF_NUMBER) {
    const copies = tx.updateTable(table).where((eb) => eb.and({ [holder]: id, [copy]: phone }));
    await copies.set({ [copy]: null }).execute();
  }
}

/** Frees the number of `user`, who is locked, for someone who starts afresh. The account stays whole. */
export async function releaseNumber(app, tx, user) {
  await leaveNumber(app, tx, user);
  await warn(app, tx, user, 'email', 'released');
  await saveUser(app, tx, user.id, { ...fieldsFor('phone', null), formerPhone: user.phone });
}

/** Gives `user`, who is locked, a contact in place of a lost one. A number then opens it with no second proof. */
export async function giveContact(app, tx, user, contact) {
  const { kind, value } = contact;
  if (user[kind] !== value) {
    await freeContact(app, tx, contact);
    if (kind === 'phone' && user.phone) await leaveNumber(app, tx, user);
    if (kind === 'email' && user.email) await dropUnsent(tx, user.id, user.email);
  }
  // With a new e-mail, a number that was in doubt stays so.
  const inUse = kind === 'phone' && { lastUsedAt: app.clock.now(), formerPhone: null };
  const saved = await saveUser(app, tx, user.id, { ...fieldsFor(kind, value), ...inUse });
  await app.invitations.tellWaiting(tx, user.id);
  return saved;
}
