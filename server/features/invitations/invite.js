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
import { describeGroups, findHolderId, holds, invitationsFrom, saveInvitation } from './queries.js';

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
  params: { context: kind, ...params },
  link: 'invitations',
});

function subjectsOf(rules, userId, { subjectId, subjectIds = [] }) {
  const named = [...new Set([subjectId, ...subjectIds].filter(Boolean))];
  if (named.length === 0 && rules.isAboutInviter) return [userId];
  if (named.length === 0) throw invalid({ subjectId: 'required' });
  if (named.length > 1 && !rules.paramsOfSeveral) throw invalid({ subjectIds: 'not_valid' });
  // In one order, since opening a subject locks it.
  return named.sort();
}

/** The answer is the same whether or not the contact has an account. */
export async function invite(app, kinds, userId, body) {
  const { kind } = body;
  const rules = kinds.get(kind);
  if (!rules) throw invalid({ kind: 'not_valid' });
  const subjectIds = subjectsOf(rules, userId, body);
  const { kind: field, value: contact } = contactOf(body);

  return app.transaction(async (tx) => {
    const now = app.clock.now();
    const inviter = await lockLivingUser(tx, userId);
    const groupId = randomUUID();
    const rows = [];
    for (const subjectId of subjectIds) {
      const params = await rules.open(tx, { userId, subjectId, asked: body });
      await assertRoomFor(tx, now, { kind, subjectId }, contact);
      const row = await saveInvitation(tx, {
        id: randomUUID(),
        groupId,
        kind,
        subjectId,
        inviterId: userId,
        contact,
        params: JSON.stringify({ inviter: inviter.displayName, ...params }),
        createdAt: now,
        expiresAt: later(now, INVITATION_LIFE_DAYS * DAY),
      });
      rows.push(row);
    }
    if (holds(inviter, contact) && !rules.mayInviteSelf) throw invalid({ [field]: 'own_contact' });
    await spendDailyAllowances(tx, { userId, contact, now });

    const first = rows.reduce((lowest, row) => (row.id < lowest.id ? row : lowest));
    const [invitation] = await describeGroups(tx, kinds, [first]);
    const inviteeId = await findHolderId(tx, contact);
    await app.notices.send(tx, [noticeOf(inviteeId, invitation)]);
    app.events.publish(tx, [userId, inviteeId], 'invitation.updated', { id: first.id });
    return invitation;
  });
}
