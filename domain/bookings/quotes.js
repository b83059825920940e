// A booking's quotes, oldest first. Each prices the whole job, so a revised one takes the place of
// those before it. `status` is pending, approved, declined, replaced or withdrawn.
// One whose answer the garage noted for its customer is marked `inPerson`.
import { z } from 'zod';
import * as field from '../fields.js';
import { conflict, notFound } from '../refusal.js';
import { STARTED_STATUSES } from './statuses.js';

export const MAX_QUOTES = 10;
export const MAX_QUOTE_ITEMS = 30;

export const totalOf = (items) => items.reduce((sum, { amountTzs }) => sum + amountTzs, 0);

const quoteItem = z.object({ description: field.text(80), amountTzs: field.money });

export const quoteFields = z.object({
  items: z
    .array(quoteItem)
    .min(1)
    .max(MAX_QUOTE_ITEMS)
    .refine((items) => !(totalOf(items) > 0) || field.money.safeParse(totalOf(items)).success, {
      message: 'too_large',
    }),
  note: field.optional(field.text(500)),
});

export const mayQuote = (status) => status === 'accepted' || STARTED_STATUSES.includes(status);

export const pendingQuote = (quotes) => quotes.find(({ status }) => status === 'pending');

/** The last one that the owner approved. */
export const approvedQuote = (quotes) => quotes.filter(({ status }) => status === 'approved').pop();

/** The most that the bill may be, or null when no quote is approved. */
export const billLimit = (quotes) => approvedQuote(quotes)?.totalTzs ?? null;

/** Why the job cannot finish at any price, or null. */
export function completionObstacle(quotes) {
  if (pendingQuote(quotes)) return 'quote_unanswered';
  return quotes.length > 0 && !approvedQuote(quotes) ? 'no_approved_quote' : null;
}

export const closePending = (quotes, status) =>
  quotes.map((quote) => (quote.status === 'pending' ? { ...quote, status } : quote));

export function addQuote(quotes, { id, items, note = null }, now) {
  if (quotes.length >= MAX_QUOTES) throw conflict('too_many_quotes');
  const sent = { id, items, note, totalTzs: totalOf(items), createdAt: now };
  return [...closePending(quotes, 'replaced'), { ...sent, status: 'pending', answeredAt: null }];
}

/** An answer names its quote, so that an owner never approves one that they have not seen. */
export function answerQuote(quotes, { id, status, inPerson }, now) {
  const answered = quotes.find((quote) => quote.id === id);
  if (!answered) throw notFound();
  if (answered.status === 'replaced') throw conflict('quote_replaced');
  if (answered.status !== 'pending') throw conflict('quote_closed');
  const answer = { status, answeredAt: now, ...(inPerson && { inPerson }) };
  return quotes.map((quote) => (quote.id === id ? { ...quote, ...answer } : quote));
}
