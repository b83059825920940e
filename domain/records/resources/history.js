import { z } from 'zod';
import { choice, date, id, kilometres, money, optional, text } from '../../fields.js';
import { confirmationOf, withAttestation } from '../../history/attestation.js';
import { rejudgedKinds } from '../../history/guessKinds.js';
import { WORK_KINDS } from '../../workKinds.js';
import { defineFilesOf, defineResource, notInFuture } from './defineResource.js';

export const serviceRecords = defineResource({
  list: 'serviceRecords',
  audience: 'managers',
  tier: 'history',
  amount: 'costTzs',
  fields: {
    date,
    odometerKm: optional(kilometres),
    description: text(2000),
    costTzs: optional(money),
    kinds: z.array(choice(WORK_KINDS)).max(WORK_KINDS.length).optional(),
    garageId: optional(id),
    garageName: optional(text(120)),
  },
  defaults: { kinds: [], bookingId: null, attestation: null, confirmation: null },
  check: notInFuture,
  afterChange: ({ after }) => ({ confirmation: confirmationOf(after) }),
  // An entry with no stamps has not been saved since release 0.1.0.
  upgrade: (stored) =>
    withAttestation(
      stored.updatedAt || !stored.kinds ? stored : { ...stored, kinds: rejudgedKinds(stored) },
    ),
});

export const receipts = defineFilesOf(
  { resource: 'service-records', field: 'serviceRecordId' },
  { list: 'receipts', tier: 'history' },
);

export const odometerReadings = defineResource({
  list: 'odometerReadings',
  audience: 'drivers',
  tier: 'history',
  fields: {
    date,
    odometerKm: kilometres,
    // On the first reading of a new odometer: what the old one showed when it came out.
    oldOdometerKm: optional(kilometres),
  },
  check: notInFuture,
  driverMayEnter: ({ oldOdometerKm }) => oldOdometerKm === null,
  // Release 0.1.0 named only a driver.
  upgrade: ({ enteredBy, ...stored }) =>
    enteredBy ? { ...stored, createdBy: enteredBy, updatedBy: enteredBy } : stored,
});
