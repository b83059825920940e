import { z } from 'zod';
import { boolean, number, numberOrNull, string, stringOrNull, strings } from '../../answers.js';

const quote = z.object({
  id: string,
  items: z.array(z.object({ description: string, amountTzs: number })),
  note: stringOrNull,
  totalTzs: number,
  status: string,
  createdAt: string,
  answeredAt: stringOrNull,
  inPerson: boolean.optional(),
});

const work = {
  serviceName: string,
  description: stringOrNull,
  costTzs: numberOrNull,
  odometerKm: numberOrNull,
};

export const bookingAnswerFields = {
  ...work,
  origin: string,
  customerName: stringOrNull,
  customerPhone: stringOrNull,
  photoUrls: strings,
  outOfBay: boolean,
  bayUntil: stringOrNull,
  slotStart: string,
  slotEnd: string,
  notes: stringOrNull,
  year: numberOrNull,
  fuel: stringOrNull,
  lastOdometerKm: numberOrNull,
  mechanicId: stringOrNull,
  mechanic: z.object({ id: string, displayName: stringOrNull }).nullable(),
  quotes: z.array(quote),
  cancelAskedAt: stringOrNull,
  cancelAskReason: stringOrNull,
  cancelRefusal: stringOrNull,
  proposal: z.object({ slotStart: string, by: string }).nullable(),
  clash: stringOrNull,
  recordId: stringOrNull,
  ownBusiness: boolean,
};

export const pastWorkAnswer = z.object({ id: string, date: string, ...work });

export const plateAnswer = z.object({
  plate: string,
  customerName: stringOrNull,
  customerPhone: stringOrNull,
  openJobId: stringOrNull,
  pastWork: z.array(pastWorkAnswer),
});

export const slotAnswer = z.object({ start: string, free: number });

export const blockAnswer = z.object({
  id: string,
  garageId: string,
  start: string,
  end: string,
  note: stringOrNull,
});

export const countsAnswer = z.object({
  new: number,
  today: number,
  upcoming: number,
  done: number,
  baysBusy: number,
  bays: number,
});
