import { z } from 'zod';
import { PAYMENT_METHODS } from '../../../domain/providers/payments.js';
import { number, numberOrNull, string, stringOrNull } from '../../answers.js';

export const PAID_JOBS = ['reservation', 'order', 'hire', 'booking', 'jobCard'];

export const paymentAnswer = z.object({
  id: string,
  subjectType: string,
  subjectId: string,
  ...Object.fromEntries(PAID_JOBS.map((type) => [`${type}Id`, string.optional()])),
  payerId: stringOrNull,
  providerId: string,
  businessName: stringOrNull.optional(),
  billNumber: numberOrNull.optional(),
  plate: stringOrNull.optional(),
  amountTzs: number,
  method: z.enum(PAYMENT_METHODS),
  recordedBy: string,
  at: string,
  // Each holds when it was made, and the values that it replaced.
  corrections: z.array(
    z.object({
      at: string,
      amountTzs: number,
      method: z.enum(PAYMENT_METHODS),
      checkedOutAt: string.optional(),
    }),
  ),
});

export const takingsAnswer = z.object({
  totalTzs: number,
  byMethod: z.record(z.enum(PAYMENT_METHODS), number),
});
