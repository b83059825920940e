import { z } from 'zod';
import { addDays, daysBetween } from '../dates.js';
import * as field from '../fields.js';
import { NOTICE_HOUR } from '../noticeHours.js';
import { dateInTanzania, HOUR, instantInTanzania, later } from '../time.js';

export const DRIVER_LANGUAGES = ['sw', 'en', 'ar', 'fr', 'de', 'it', 'es', 'zh', 'hi'];
const RATE_TZS = { min: 1000, max: 1_000_000 };
const RENEWAL_DAYS = 30;

export const driverProfileFields = z.object({
  area: field.text(120),
  languages: z
    .array(field.choice(DRIVER_LANGUAGES))
    .min(1, 'language_required')
    .max(DRIVER_LANGUAGES.length)
    .transform((chosen) => DRIVER_LANGUAGES.filter((code) => chosen.includes(code))),
  experienceYears: field.wholeNumber(0, 60, 'experience_range'),
  dailyRateTzs: field.money.refine(
    (rate) => rate >= RATE_TZS.min && rate <= RATE_TZS.max,
    'daily_rate_range',
  ),
});

/** A licence holds through the whole of its expiry date. */
export const licenceEndsAt = (expiryDate) => instantInTanzania(addDays(expiryDate, 1), '00:00');

/** `expiring`, `lastDay` or `expired`, or null while there is nothing to say. */
export function licenceStage(expiryDate, today) {
  const days = daysBetween(today, expiryDate);
  if (days <= 0) return days === 0 ? 'lastDay' : 'expired';
  return days <= RENEWAL_DAYS ? 'expiring' : null;
}

/** The first morning after `now` on which the stage changes, or null. */
export const nextLicenceNoticeAt = (expiryDate, now) =>
  [-RENEWAL_DAYS, 0, 1]
    .map((days) => addDays(expiryDate, days))
    .filter((date) => date > dateInTanzania(now))
    .map((date) => later(instantInTanzania(date, '00:00'), NOTICE_HOUR * HOUR))[0] ?? null;
