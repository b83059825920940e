import { z } from 'zod';
import { number, numberOrNull, pageOf, string, stringOrNull } from '../../answers.js';
import { paymentAnswer } from '../payments/answers.js';

/** What a job says of its bill. All are null for a mechanic. */
export const billFieldsOfJob = {
  pageUrl: stringOrNull,
  billUrl: stringOrNull,
  billNumber: numberOrNull,
  balanceTzs: numberOrNull,
};

const version = z.object({
  version: number,
  action: z.enum(['issued', 'corrected', 'withdrawn']),
  at: string,
  reason: stringOrNull,
  garageName: stringOrNull,
  plate: stringOrNull,
  date: string,
  odometerKm: numberOrNull,
  description: string,
  items: z.array(z.object({ description: string, amountTzs: number })),
  discountTzs: number,
  totalTzs: number,
  nextServiceDate: stringOrNull,
  nextServiceKm: numberOrNull,
});

export const billAnswer = z.object({
  bookingId: string,
  number,
  totalTzs: numberOrNull,
  paidTzs: number,
  balanceTzs: numberOrNull,
  versions: z.array(version),
  payments: z.array(paymentAnswer),
});

export const debtsAnswer = pageOf(
  z.object({
    bookingId: string,
    number,
    plate: stringOrNull,
    customerName: stringOrNull,
    customerPhone: stringOrNull,
    totalTzs: number,
    balanceTzs: number,
    owedSince: string,
  }),
).extend({ owedTzs: number });
