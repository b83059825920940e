import { z } from 'zod';
import { nextServiceFields } from '../bills/bill.js';
import * as field from '../fields.js';
import { WORK_KINDS } from '../workKinds.js';
import { billLimit } from './quotes.js';
import { bookingStatuses } from './statuses.js';

export const MAX_OPEN_BOOKINGS = 20;
export const MAX_BLOCK_DAYS = 60;

export const bookingFields = z.object({
  vehicleId: field.id,
  serviceName: field.text(60),
  slotStart: field.instant,
  notes: field.optional(field.text(1000)),
});

export const reasonField = field.optional(field.text(500));

/** What the garage enters on finishing, named as on the service record that it makes. */
export const completionFields = z.object({
  costTzs: field.money,
  odometerKm: field.optional(field.kilometres),
  description: field.text(2000),
  kinds: z.array(field.choice(WORK_KINDS)).max(WORK_KINDS.length).optional(),
});

/** Any of a move with what it needs, a new slot, a mechanic, and where a started job stands. */
export const changeFields = completionFields.partial().extend({
  ...nextServiceFields.shape,
  status: field.choice(bookingStatuses.statuses).optional(),
  reason: reasonField,
  slotStart: field.instant.optional(),
  mechanicId: field.optional(field.id),
  outOfBay: z.boolean().optional(),
  bayUntil: field.optional(field.date),
});

export function completionFieldsFor(quotes) {
  const limit = billLimit(quotes) ?? Infinity;
  return completionFields.extend({
    costTzs: field.money.refine((cost) => !(cost > limit), 'over_approved_quote'),
  });
}

/** One bay, kept from bookings. With no `start`, from now. */
export const blockFields = z.object({
  start: field.optional(field.instant),
  end: field.instant,
  note: field.optional(field.text(120)),
});
