// Who takes which notices by SMS and e-mail.
import { NOTIFICATION_SWITCHES } from '../sessions/users.js';

const CHANNELS_OF_SWITCH = {
  reminders: { sms: 'remindersBySms', email: 'remindersByEmail' },
  updates: { sms: 'updatesBySms' },
  requests: { sms: 'requestsBySms' },
};
const CONTACT_OF_CHANNEL = { sms: 'phone', email: 'email' };

/** By id, the living users among the `userId`s of `list`. */
export async function loadRecipients(tx, list) {
  if (list.length === 0) return new Map();
  const users = await tx
    .selectFrom('users')
    .select(['id', 'language', 'phone', 'email', ...NOTIFICATION_SWITCHES])
    .where('id', 'in', [...new Set(list.map(({ userId }) => userId))])
    .where('deletedAt', 'is', null)
    .execute();
  return new Map(users.map((user) => [user.id, user]));
}

export const isStillWanted = ({ channel }, user, switchName) =>
  Boolean(user?.[CHANNELS_OF_SWITCH[switchName][channel]]);

/** `{ channel, to }` for each way that the user has switched on and the server can use. */
export const addressesOf = (app, user, switchName) =>
  Object.keys(CHANNELS_OF_SWITCH[switchName] ?? {})
    .filter((channel) => isStillWanted({ channel }, user, switchName))
    .map((channel) => ({ channel, to: user[CONTACT_OF_CHANNEL[channel]] }))
    .filter(({ channel, to }) => app.messages.canSend(channel, to));
