import { createHash, randomUUID } from 'node:crypto';
import { contactOf } from '../../../domain/account.js';
import {
  INVITATION_LIFE_DAYS,
  MAX_INVITATIONS_A_DAY,
  MAX_INVITATIONS_A_DAY_TO_ONE,
  MAX_WAITING_INVITATIONS,
} from '../../../domain/invitations.js';
import { conflict, invalid, Refusal } from '../../../domain/refusal.js';
import { DAY, later } from '../../../domain/time.js';
import { lockAllowance, spendAllowance } from '../../database/allowances.js';
import { lockLivingUser } from '../sessions/users.js';
import {
  describeInvitation,
  findHolderId,
  holds,
  invitationsFrom,
  saveInvitation,
} from './queries.js';

async function spendDailyAllowances(tx, { userId, contact, now }) {
  const digest = createHash('sha256').update(`${userId} ${contact}`).digest('base64url');
  const limits = [
    [`invitations:${userId}`, MAX_INVITATIONS_A_DAY],
    [`invitations:${digest}`, MAX_INVITATIONS_A_DAY_TO_ONE],
  ];
  for (const [id, limit] of limits) {
    const { used } = await lockAllowance(tx, id, { now, lapsesAt: later(now, DAY) });
    if (used >= limit) throw new Refusal(429, 'too_many_invitations');
    await spendAllowance(tx, id);
  }
}

async function assertRoomFor(tx, now, subject, contact) {
  const others = invitationsFrom(tx, now, subject).where('contact', '!=', contact);
  if ((await others.execute()).length >= MAX_WAITING_INVITATIONS) {
    throw conflict('invitations_full', { params: { max: MAX_WAITING_INVITATIONS } });
  }
}

/** In the app only: otherwise anyone could have the server text their own words to any number. */
export const noticeOf = (userId, { id, kind, inviterId, params, expiresAt }) => ({
  userId,
  fromUserId: inviterId,
  key: `invitation:${id}:${expiresAt.slice(0, 10)}`,
  type: 'invited',
  params: { ...JSON.parse(params), context: kind },
  link: 'invitations',
});

/** The answer is the same whether or not the contact has an account. */
export async function invite(app, kinds, userId, body) {
  const { kind, subjectId } = body;
  const rules = kinds.get(kind);
  if (!rules) throw invalid({ kind: 'not_valid' });
  const { kind: field, value: contact } = contactOf(body);

  return app.transaction(async (tx) => {
    const now = app.clock.now();
    const inviter = await lockLivingUser(tx, userId);
    const params = await rules.open(tx, { userId, subjectId });
    if (holds(inviter, contact) && !rules.mayInviteSelf) throw invalid({ [field]: 'own_contact' });
    await spendDailyAllowances(tx, { userId, contact, now });
    await assertRoomFor(tx, now, { kind, subjectId }, contact);

    const row = await saveInvitation(tx, {
      id: randomUUID(),
      kind,
      subjectId,
      inviterId: userId,
      contact,
      params: JSON.stringify({ inviter: inviter.displayName, ...params }),
      createdAt: now,
      expiresAt: later(now, INVITATION_LIFE_DAYS * DAY),
    });
    const inviteeId = await findHolderId(tx, contact);
    await app.notices.send(tx, [noticeOf(inviteeId, row)]);
    app.events.publish(tx, [userId, inviteeId], 'invitation.updated', { id: row.id });
    return describeInvitation(row);
  });
}
