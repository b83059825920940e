// A bill is a number and its versions, oldest first. A version's `action` is issued, corrected or
// withdrawn; one that is withdrawn, as when a finish is taken back, keeps the number for its job.
import { z } from 'zod';
import { approvedQuote, billLimit, quoteFields, totalOf } from '../bookings/quotes.js';
import { addMonths } from '../dates.js';
import * as field from '../fields.js';
import { isRoutineKind } from '../workKinds.js';

const LINE_LENGTH = 80;
const USUAL_SERVICE_MONTHS = 6;

export const formatBillNumber = (number) => String(number).padStart(4, '0');

export const billTotal = ({ items, discountTzs }) => totalOf(items) - (discountTzs ?? 0);

export const isWithdrawn = ({ action }) => action === 'withdrawn';

export const nextServiceFields = z.object({
  nextServiceDate: field.optional(field.date),
  nextServiceKm: field.optional(field.kilometres),
});

/** What is wrong with a next service that is not after the work, by field; or null. */
export function nextServiceProblems({ nextServiceDate, nextServiceKm, date, odometerKm }) {
  if (nextServiceDate && nextServiceDate <= date) return { nextServiceDate: 'next_service_past' };
  const isBehind = Number.isInteger(nextServiceKm) && nextServiceKm <= odometerKm;
  return isBehind ? { nextServiceKm: 'next_service_behind' } : null;
}

export const usualNextService = ({ date, kinds }) =>
  kinds.some(isRoutineKind) ? addMonths(date, USUAL_SERVICE_MONTHS) : null;

export const billCorrectionFields = nextServiceFields.extend({
  items: quoteFields.shape.items,
  discountTzs: field.optional(field.money),
  reason: field.optional(field.text(200)),
});

/** Why a bill cannot come to this total, or null. */
export function totalObstacle(totalTzs, { quotes, paidTzs }) {
  if (totalTzs < 0) return 'discount_too_large';
  if (totalTzs < paidTzs) return 'bill_below_paid';
  return totalTzs > (billLimit(quotes) ?? Infinity) ? 'bill_over_quote' : null;
}

/** The work as the words of one line. */
export function lineOf(description) {
  const words = description.replace(/\s+/g, ' ');
  if (words.length <= LINE_LENGTH) return words;
  return `${words.slice(0, LINE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The approved quote's lines, less what was not charged; with no quote, the work as one line. */
export function linesFor(quotes, { description, costTzs }) {
  const items = approvedQuote(quotes)?.items ?? [
    { description: lineOf(description), amountTzs: costTzs },
  ];
  return { items, discountTzs: totalOf(items) - costTzs };
}

/** The work, unless the lines say it already. */
export const workBesideLines = ({ description, items }) =>
  description === items.map((item) => item.description).join(', ') ? null : description;
