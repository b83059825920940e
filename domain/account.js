import { z } from 'zod';
import {
  choice,
  email,
  leadDays,
  optional,
  phone,
  plate,
  text,
  typed,
  wholeNumber,
} from './fields.js';

export const CODE_LIFE_MINUTES = 10;
/** After this long with no use, a number alone no longer opens its account. */
export const UNUSED_AFTER_DAYS = 90;
export const UNDO_DAYS = 7;
export const CONTACT_KINDS = ['phone', 'email'];
export const CHANNEL_OF = { phone: 'sms', email: 'email' };

export const language = choice(['en', 'sw']);

export const oneTimeCode = typed((input) => {
  const value = String(input).replace(/[\s-]/g, '');
  return /^\d{6}$/.test(value) ? { value } : { problem: 'code_invalid' };
}, 'The six digits that were sent');

/** A body that holds exactly one of `phone` and `email`, beside the fields of `shape`. */
export const withContact = (shape) =>
  z
    .object({ phone: optional(phone), email: optional(email), ...shape })
    .refine((body) => !body.phone !== !body.email, { message: 'one_contact', path: ['phone'] });

export const contactOf = (body) =>
  body.phone ? { kind: 'phone', value: body.phone } : { kind: 'email', value: body.email };

export const displayName = text(60).transform((name) => name.replace(/\s+/g, ' '));

/** The second proof of an account that has no e-mail. */
export const proofAnswers = z.object({
  displayName,
  plate,
  model: text(90),
  year: wholeNumber(1900, 2100, 'year_range'),
});

export const profileShape = { displayName, language, reminderLeadDays: leadDays };
