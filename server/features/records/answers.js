// Records are sent as they are stored, so these only describe them. access.js decides who gets which.
import { z } from 'zod';
import { RESOURCE_NAMES, RESOURCES } from '../../../domain/records/resources.js';
import {
  asStored,
  boolean,
  numberOrNull,
  string,
  stringOrNull,
  textParams,
} from '../../answers.js';

const STAMPS = { createdBy: stringOrNull, updatedBy: stringOrNull, updatedAt: stringOrNull };

const WORKED_OUT = {
  vehicles: { odometerKm: numberOrNull },
  reminders: { status: string, notifyOn: stringOrNull, documentId: stringOrNull },
};

export const recordAnswer = (resource) =>
  asStored(
    RESOURCES[resource].createSchema
      .omit({ managedFor: true })
      .extend({ id: string, ...STAMPS, ...WORKED_OUT[resource] })
      .passthrough(),
  );

const result = z.object({
  id: string,
  status: z.enum(['applied', 'refused']),
  reason: string.optional(),
  fields: z.record(string).optional(),
  params: textParams.optional(),
});

const change = z.object({
  resource: z.enum(RESOURCE_NAMES),
  id: string,
  vehicleId: string,
  record: z.record(z.unknown()).nullable().describe('As its resource gives it; null once deleted'),
});

export const syncAnswer = asStored(
  z.object({
    results: z.array(result),
    changes: z.array(change),
    cursor: string,
    more: boolean,
    morePapers: boolean.optional(),
    people: z
      .record(stringOrNull)
      .optional()
      .describe('By id, the names of others who made these changes'),
    managed: z.array(string).optional(),
    shared: z.array(z.object({ vehicleId: string }).passthrough()).optional(),
  }),
);
