import { z } from 'zod';
import { withContact } from './account.js';
import { choice, flag, id, text } from './fields.js';

export const INVITATION_LIFE_DAYS = 14;
export const MAX_WAITING_INVITATIONS = 20;
export const MAX_INVITATIONS_A_DAY = 30;
export const MAX_INVITATIONS_A_DAY_TO_ONE = 3;
export const MAX_SUBJECTS = 100;

/** What someone is invited to: a garage as its mechanic, say. */
export const invitationSubject = z.object({ kind: text(40), subjectId: id });

export const subjectIds = z.array(id).max(MAX_SUBJECTS, 'too_many_subjects');

/** What goes with a sale only if ticked. */
export const saleChoices = { costs: flag.optional(), receipts: flag.optional() };

/** A manager's invitation names no subject, and one to several vehicles has `subjectIds`. */
export const newInvitation = withContact({
  kind: text(40),
  subjectId: id.optional(),
  subjectIds: subjectIds.optional(),
  ...saleChoices,
});

export const invitationAnswer = z.object({ status: choice(['accepted', 'declined']) });

/** By way of sending, the address that opens the inviter's own app with `text` ready for the invitee. */
export function messageLinks({ phone, email }, text) {
  const body = encodeURIComponent(text);
  const whatsapp = `https://wa.me/${phone?.replace('+', '') ?? ''}?text=${body}`;
  // Android reads `?body=` and iOS `&body=`.
  if (phone) return { whatsapp, sms: `sms:${phone}?&body=${body}` };
  return {
    email: `mailto:${encodeURIComponent(email).replace('%40', '@')}?body=${body}`,
    whatsapp,
  };
}
