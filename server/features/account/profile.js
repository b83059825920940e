import { randomUUID } from 'node:crypto';
import { CHANNEL_OF } from '../../../domain/account.js';
import { conflict } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';
import { textsIn } from '../../texts.js';
import { dropUnsent } from '../messages/outbox.js';
import { loadUser } from '../sessions/users.js';
import { findHolder } from '../signIn/codes.js';

async function saveUser(app, tx, userId, fields) {
  const stored = Object.entries(fields).map(([name, value]) => [
    name,
    typeof value === 'boolean' ? Number(value) : value,
  ]);
  if (stored.length > 0) {
    await tx
      .updateTable('users')
      .set(Object.fromEntries(stored))
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .execute();
    app.events.publish(tx, [userId], 'user.updated', { id: userId });
  }
  return loadUser(tx, userId);
}

/** Has the next notice worked out again for each vehicle that the user owns or drives. */
async function rescheduleReminders(tx, userId, now) {
  const driven = tx.selectFrom('vehicleGrants').select('vehicleId').where('userId', '=', userId);
  const vehicles = tx.updateTable('vehicles').set({ noticeAt: now }).where('deletedAt', 'is', null);
  await vehicles.where('ownerId', '=', userId).execute();
  await vehicles.where('id', 'in', driven).execute();
}

export async function updateProfile(app, tx, userId, changes) {
  const before = await lockRow(tx, 'users', userId);
  const user = await saveUser(app, tx, userId, changes);
  if (user.reminderLeadDays !== before.reminderLeadDays) {
    await rescheduleReminders(tx, userId, app.clock.now());
  }
  return user;
}

/** Names no new contact: an old number may be in a thief's hands. */
function warnEarlierContacts(app, tx, before) {
  const t = textsIn(before.language);
  const warning = {
    key: `contactChanged:${randomUUID()}`,
    userId: before.id,
    subject: t('contactChanged.subject'),
    text: t('contactChanged.text'),
  };
  const to = ([kind, channel]) => ({ ...warning, channel, to: before[kind] });
  return app.messages.queue(tx, Object.entries(CHANNEL_OF).map(to));
}

/** Adds or replaces the account's phone or e-mail; a null `value` removes it. */
export async function setContact(app, tx, userId, { kind, value }) {
  const before = await lockRow(tx, 'users', userId);
  if (before[kind] === value) return loadUser(tx, userId);
  if (value && (await findHolder(tx, { kind, value }))) throw conflict('contact_taken');
  const after = { ...before, [kind]: value };
  if (!after.phone && !after.email) throw conflict('last_contact');
  if (before[kind]) await dropUnsent(tx, userId, before[kind]);
  await warnEarlierContacts(app, tx, before);
  const user = await saveUser(app, tx, userId, { [kind]: value });
  await app.invitations.tellWaiting(tx, userId);
  return user;
}
