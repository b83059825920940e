import { z } from 'zod';
import { flag, money, text } from '../fields.js';

export const MAX_SPACES = 500;
const MAX_HOURLY_RATE_TZS = 1_000_000;

export const spaceFields = z.object({
  label: text(20),
  hourlyRateTzs: money.refine((rate) => rate <= MAX_HOURLY_RATE_TZS, 'parking_rate_high'),
  active: flag.optional(),
});

/** Equal for `a 1` and `A1`, and sorts A2 before A10. */
export const labelKeyOf = (label) =>
  label
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(4, '0'));
