import { z } from 'zod';
import { boolean, number, numberOrNull, string, strings } from '../../answers.js';
import { providerAnswer } from '../providers/answers.js';

const offer = z.object({ name: string, priceFromTzs: numberOrNull });

export const serviceAnswer = offer.extend({ id: string, garageId: string });

export const foundGarageAnswer = providerAnswer.extend({
  openNow: boolean,
  services: z.array(offer),
});

export const garageAnswer = foundGarageAnswer.extend({
  hours: z.array(z.object({ opens: string, closes: string }).nullable()),
  closedDays: strings,
  slotMinutes: number,
  bays: number,
  services: z.array(serviceAnswer),
});
