// A job card is a booking that the garage wrote itself, for a customer who may have no account.
// A booking's `origin` is `app`, or for a job card `walk_in` (no slot) or `call` (a later slot).
import { z } from 'zod';
import * as field from '../fields.js';

export const MAX_OPEN_JOB_CARDS = 200;
export const MAX_ARRIVAL_PHOTOS = 6;

export const isJobCard = ({ origin }) => origin === 'walk_in' || origin === 'call';

/** A walk-in that waits for a bay. Its `slotStart` is when it arrived. */
export const isQueued = ({ origin, status }) => origin === 'walk_in' && status === 'accepted';

export const jobCardFields = z.object({
  plate: field.plate,
  description: field.text(500),
  customerName: field.optional(field.text(80)),
  customerPhone: field.optional(field.businessPhone),
  odometerKm: field.optional(field.kilometres),
  photoUrls: z.array(field.fileUrl).max(MAX_ARRIVAL_PHOTOS).optional(),
});
