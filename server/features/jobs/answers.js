import { z } from 'zod';
import { string, stringOrNull, strings } from '../../answers.js';
import { paymentAnswer } from '../payments/answers.js';
import { providerAnswer } from '../providers/answers.js';

const anyJob = z.object({
  id: string,
  ownerId: string,
  steps: z.array(z.object({ status: string, at: string, by: string })),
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
});

/** All that a job's parties may see of it: what every job has, and its kind's `fields`. */
export const jobAnswer = ({ providerColumn, statuses, bill, fields }) =>
  anyJob.extend({
    [providerColumn]: stringOrNull,
    status: z.enum(statuses.statuses),
    ...(bill && { payment: paymentAnswer.nullable() }),
    ...fields,
  });
