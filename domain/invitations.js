import { z } from 'zod';
import { withContact } from './account.js';
import { choice, id, text } from './fields.js';

export const INVITATION_LIFE_DAYS = 14;
export const MAX_WAITING_INVITATIONS = 20;
export const MAX_INVITATIONS_A_DAY = 30;
export const MAX_INVITATIONS_A_DAY_TO_ONE = 3;

/** What someone is invited to: a garage as its mechanic, say. */
export const invitationSubject = z.object({ kind: text(40), subjectId: id });

export const newInvitation = withContact(invitationSubject.shape);

export const invitationAnswer = z.object({ status: choice(['accepted', 'declined']) });
