import { lockRow } from '../../database/portable.js';
import { loadUser } from '../sessions/users.js';

export async function saveUser(app, tx, userId, fields) {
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
