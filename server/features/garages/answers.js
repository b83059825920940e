import { z } from 'zod';
import { boolean, number, numberOrNull, string, strings } from '../../answers.js';
import { providerAnswer } from '../providers/answers.js';

const offer = z.object({ name: string, priceFromTzs: numberOrNull });

const day = z.object({
  opens: string,
  closes: string,
  breakStarts: string.optional(),
  breakEnds: string.optional(),
});

export const serviceAnswer = offer.extend({ id: string, garageId: string, slots: number });

export const foundGarageAnswer = providerAnswer.extend({
  openNow: boolean,
  services: z.array(offer),
});

export const garageAnswer = foundGarageAnswer.extend({
  hours: z.array(day.nullable()),
  closedDays: strings,
  slotMinutes: number,
  bays: number,
  services: z.array(serviceAnswer),
});
