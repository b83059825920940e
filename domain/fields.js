// The field schemas that forms and routes share. Every message is a code under `errors.` in the locales.
import { z } from 'zod';
import { readEmail, readPhone } from './contact.js';
import { readDate } from './dates.js';
import { readKilometres } from './distance.js';
import { withoutInvisible } from './invisible.js';
import { readMoney } from './money.js';
import { readPlate } from './plate.js';
import { toInstant } from './time.js';

const isBlank = (value) =>
  value == null || (typeof value === 'string' && withoutInvisible(value).trim() === '');

z.setErrorMap((issue, { data }) => {
  if (isBlank(data)) return { message: 'required' };
  const sizeOf = { string: 'too_long', array: 'too_many' };
  if (issue.code === 'too_big') return { message: sizeOf[issue.type] ?? 'too_large' };
  if (issue.code === 'too_small' && issue.type === 'number') return { message: 'too_small' };
  return { message: issue.code === 'too_small' ? 'required' : 'not_valid' };
});

/** A field read by a function that gives `{ value }` or `{ problem }`. */
export const typed = (read, description) =>
  z
    .union([z.string().max(300), z.number()])
    .transform((input, context) => {
      const seen = typeof input === 'string' ? withoutInvisible(input) : input;
      const { value, problem } = isBlank(seen) ? { problem: 'required' } : read(seen);
      if (problem) context.addIssue({ code: 'custom', message: problem, fatal: true });
      return problem ? z.NEVER : value;
    })
    .describe(description);

/** May be left out, or cleared with null or an empty text. */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional();

export const text = (maxLength) =>
  z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    // PostgreSQL cannot store NUL, and the other control characters only garble what is shown.
    // eslint-disable-next-line no-control-regex
    .refine((value) => !/[\u0000-\u0008\u000b\u000c\u000e-\u001f]/.test(value), 'not_valid');

const numberFromText = (value) =>
  typeof value === 'string'
    ? isBlank(value)
      ? undefined
      : Number(withoutInvisible(value))
    : value;

/** Forms and query strings give numbers as text. */
export const decimal = (min, max) => z.preprocess(numberFromText, z.number().min(min).max(max));

export const wholeNumber = (min, max, message) =>
  z.preprocess(numberFromText, z.number().int(message).min(min, message).max(max, message));

/** One of `values`, in any letter case. */
export const choice = (values) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? value.trim().toLowerCase() : value),
    z.enum(values),
  );

export const flag = z.preprocess(
  (value) => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean(),
);

export const id = z.string().uuid().toLowerCase();
export const plate = typed(readPlate, 'A plate, stored in upper case with no spaces');
export const phone = typed(readPhone, 'A mobile number, stored as +255754123456');
export const businessPhone = typed(
  (input) => readPhone(input, { allowLandline: true }),
  'A mobile or landline number',
);
export const email = typed(readEmail, 'An e-mail address');
export const money = typed(readMoney, 'Whole Tanzanian shillings');
export const kilometres = typed(readKilometres, 'Whole kilometres');
export const date = typed(readDate, 'A calendar date, YYYY-MM-DD');
export const latitude = decimal(-90, 90);
export const longitude = decimal(-180, 180);
export const fileUrl = text(200).describe('The url that POST /files returned');
export const leadDays = wholeNumber(1, 90, 'lead_days_range');

/** ISO 8601 with an offset, stored in UTC so that instants compare as text. */
export const instant = z
  .string()
  .datetime({ offset: true })
  .refine((value) => /^20\d\d-/.test(value) && !Number.isNaN(Date.parse(value)), 'not_valid')
  .transform(toInstant);
