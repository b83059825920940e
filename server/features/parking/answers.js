import { z } from 'zod';
import { boolean, number, numberOrNull, string, stringOrNull } from '../../answers.js';
import { providerAnswer } from '../providers/answers.js';

export const reservationAnswerFields = {
  spaceId: string,
  spaceLabel: string,
  hourlyRateTzs: number,
  start: string,
  end: string,
  code: string,
  checkedInAt: stringOrNull,
  checkedOutAt: stringOrNull,
  charge: z.object({ hours: number, amountTzs: number }).nullable(),
};

export const yardAnswer = providerAnswer.extend({
  freeSpaces: number,
  hourlyRateTzs: numberOrNull,
  hours: number.optional(),
  amountTzs: numberOrNull,
});

export const spaceAnswer = z.object({
  id: string,
  yardId: string,
  label: string,
  hourlyRateTzs: number,
  active: boolean,
  plate: stringOrNull.optional(),
});

export const insideAnswer = z.object({
  id: string,
  plate: stringOrNull,
  spaceLabel: string,
  code: string,
});

export const occupancyAnswer = z.object({
  yardId: string,
  checkedIn: number,
  activeSpaces: number,
  occupancy: number,
});
