import { randomUUID } from 'node:crypto';
import { forbidden } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';

export const NOTIFICATION_SWITCHES = [
  'remindersOnDevice',
  'remindersBySms',
  'remindersByEmail',
  'updatesBySms',
  'requestsBySms',
];
const SHOWN = [
  'id',
  'displayName',
  'phone',
  'email',
  'language',
  'reminderLeadDays',
  'lastRole',
  'createdAt',
];

/** The account as its holder sees it. Everyone is an owner. */
export async function loadUser(db, userId) {
  const user = await db
    .selectFrom('users')
    .select([...SHOWN, ...NOTIFICATION_SWITCHES])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const roles = db.selectFrom('userRoles').select('role').where('userId', '=', userId);
  for (const name of NOTIFICATION_SWITCHES) user[name] = Boolean(user[name]);
  const others = await roles.orderBy('role').execute();
  return { ...user, roles: ['owner', ...others.map(({ role }) => role)] };
}

/** Call before storing a person's name or words, so that a deletion under way leaves none behind. */
export async function lockLivingUser(tx, userId) {
  const user = await lockRow(tx, 'users', userId);
  if (user.deletedAt) throw forbidden();
  return user;
}

export async function createUser(db, fields, now) {
  const id = randomUUID();
  await db
    .insertInto('users')
    .values({ id, ...fields, createdAt: now })
    .execute();
  return loadUser(db, id);
}

export const addRole = (db, userId, role) =>
  db
    .insertInto('userRoles')
    .values({ userId, role })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const removeRole = (db, userId, role) =>
  db
    .deleteFrom('userRoles')
    .where((eb) => eb.and({ userId, role }))
    .execute();

export const hasRole = async (db, userId, role) =>
  Boolean(
    await db
      .selectFrom('userRoles')
      .select('role')
      .where((eb) => eb.and({ userId, role }))
      .executeTakeFirst(),
  );
