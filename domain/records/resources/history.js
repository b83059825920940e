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
  forBuyer(record, { costs }) {
    const { date, odometerKm, description, kinds, bookingId, attestation, confirmation } = record;
    // A garage's job that it does not attest was done for its own people, so it would name the seller.
    const { garageId = null, garageName = null } = bookingId && !attestation ? {} : record;
    return {
      ...{ date, odometerKm, description, kinds, garageId, garageName },
      ...{ bookingId, attestation, confirmation, costTzs: costs ? record.costTzs : null },
      // The garage made it, and its later corrections go by its name.
      ...(attestation && { createdBy: record.createdBy }),
      // An earlier owner's work, which is none of this owner's costs.
      inherited: true,
    };
  },
  // An entry with no stamps has not been saved since release 0.1.0.
  upgrade: (stored) =>
    withAttestation(
      stored.updatedAt || !stored.kinds ? stored : { ...stored, kinds: rejudgedKinds(stored) },
    ),
});

export const receipts = defineFilesOf(
  { resource: 'service-records', field: 'serviceRecordId' },
  {
    list: 'receipts',
    tier: 'history',
    forBuyer: ({ serviceRecordId, fileUrl, position }, sale) =>
      sale.receipts && { serviceRecordId: sale.idFor(serviceRecordId), fileUrl, position },
  },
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
  forBuyer: ({ date, odometerKm, oldOdometerKm }) => ({ date, odometerKm, oldOdometerKm }),
  // Release 0.1.0 named only a driver.
  upgrade: ({ enteredBy, ...stored }) =>
    enteredBy ? { ...stored, createdBy: enteredBy, updatedBy: enteredBy } : stored,
});
