import { z } from 'zod';
import { boolean, string, stringOrNull, strings } from '../../answers.js';
import { paymentAnswer } from '../payments/answers.js';
import { providerAnswer } from '../providers/answers.js';

const anyJob = z.object({
  id: string,
  ownerId: stringOrNull,
  steps: z.array(
    z.object({
      status: string,
      at: string,
      by: string,
      undone: z.object({ status: string, at: string }).optional(),
    }),
  ),
  reason: stringOrNull,
  vehicleId: stringOrNull,
  plate: stringOrNull,
  make: stringOrNull,
  model: stringOrNull,
  createdAt: string,
  updatedAt: string,
  endedAt: stringOrNull,
  owner: z.object({ displayName: stringOrNull, phone: stringOrNull }),
  provider: providerAnswer.nullable(),
  parties: strings,
  moves: strings,
  undo: z.object({ status: string, until: string }).nullable(),
});

/** All that a job's parties may see of it: what every job has, and its kind's `fields`. */
export const jobAnswer = ({ providerColumn, statuses, bill, fields }) =>
  anyJob.extend({
    [providerColumn]: stringOrNull,
    status: z.enum(statuses.statuses),
    ...(bill && { payment: paymentAnswer.nullable(), isPayable: boolean }),
    ...fields,
  });
