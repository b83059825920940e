// What a vehicle's record is made of. `fields` are all that a client may set.
import { z } from 'zod';
import * as field from '../fields.js';
import { usualSpelling } from '../makes.js';
import { WORK_KINDS } from '../workKinds.js';
import { DOCUMENT_TYPES, PAPER_PRESETS } from './paperPresets.js';

const { choice, optional, text, wholeNumber } = field;

export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric', 'cng', 'petrol_cng'];
export const VEHICLE_USES = ['private', 'commercial'];
const REMINDER_KINDS = ['service', 'insurance', 'inspection', 'registration', 'custom'];
export const RESTORE_DAYS = 30;

/**
 * `list` names the resource's array in a VehicleRecord, `parent` the record that it is deleted with,
 * and `check` gives the problems that take the whole record, or today's date, to see.
 */
function defineResource({ list, fields, defaults = {}, parent, check = () => null }) {
  const owners = list ? { vehicleId: field.id, ...(parent && { [parent.field]: field.id }) } : {};
  const blanks = Object.fromEntries(Object.keys(fields).map((name) => [name, null]));
  return {
    list,
    parent,
    check,
    fields: z.object(fields),
    createSchema: z.object({ ...owners, ...fields }),
    updateSchema: z.object(fields).partial(),
    defaults: { ...blanks, ...defaults },
  };
}

const notInFuture = ({ date }, today) => (date > today ? { date: 'date_in_future' } : null);
const pageFields = { fileUrl: field.fileUrl, position: wholeNumber(0, 1000).optional() };

export const RESOURCES = {
  vehicles: defineResource({
    fields: {
      plate: field.plate,
      make: text(40).transform(usualSpelling),
      model: text(40).transform(usualSpelling),
      year: wholeNumber(1900, 2100, 'year_range'),
      fuel: choice(FUELS),
      use: choice(VEHICLE_USES).optional(),
      serviceEveryMonths: wholeNumber(1, 60, 'months_range').optional(),
      serviceEveryKm: optional(field.kilometres.refine((km) => km >= 100, 'too_small')),
    },
    defaults: { use: 'private', serviceEveryMonths: 6, deletedAt: null },
    check: ({ year }, today) => (year > +today.slice(0, 4) + 1 ? { year: 'year_range' } : null),
  }),

  documents: defineResource({
    list: 'documents',
    fields: {
      type: choice(DOCUMENT_TYPES),
      preset: optional(choice(Object.keys(PAPER_PRESETS))),
      title: optional(text(80)),
      fileUrl: optional(field.fileUrl),
      issueDate: optional(field.date),
      expiryDate: optional(field.date),
      number: optional(text(60)),
      issuer: optional(text(80)),
      note: optional(text(1000)),
      personal: optional(z.boolean()),
      // A renewal names the first paper of its line, so deleting one year never splits the line.
      seriesId: optional(field.id),
      // The paper that ends early, on the day before this one starts.
      replacesId: optional(field.id),
    },
    check({ type, preset, fileUrl, issueDate, expiryDate }) {
      if (preset && PAPER_PRESETS[preset].type !== type) return { preset: 'not_valid' };
      if (!fileUrl && !expiryDate) return { fileUrl: 'file_or_expiry_required' };
      const endsTooEarly = issueDate && expiryDate && expiryDate < issueDate;
      return endsTooEarly ? { expiryDate: 'expiry_before_issue' } : null;
    },
  }),

  'document-pages': defineResource({
    list: 'documentPages',
    parent: { resource: 'documents', field: 'documentId' },
    fields: pageFields,
    defaults: { position: 1 },
  }),

  'service-records': defineResource({
    list: 'serviceRecords',
    fields: {
      date: field.date,
      odometerKm: optional(field.kilometres),
      description: text(2000),
      costTzs: optional(field.money),
      kinds: z.array(choice(WORK_KINDS)).max(WORK_KINDS.length).optional(),
      garageId: optional(field.id),
      garageName: optional(text(120)),
    },
    defaults: { kinds: [], bookingId: null, confirmation: null },
    check: notInFuture,
  }),

  receipts: defineResource({
    list: 'receipts',
    parent: { resource: 'service-records', field: 'serviceRecordId' },
    fields: pageFields,
    defaults: { position: 1 },
  }),

  'odometer-readings': defineResource({
    list: 'odometerReadings',
    fields: {
      date: field.date,
      odometerKm: field.kilometres,
      // On the first reading of a new odometer: what the old one showed when it came out.
      oldOdometerKm: optional(field.kilometres),
    },
    check: notInFuture,
  }),

  // Custom reminders, and what an owner has changed of a derived one (`derived: true`).
  reminders: defineResource({
    list: 'reminders',
    fields: {
      kind: choice(REMINDER_KINDS).optional(),
      title: optional(text(80)),
      dueDate: field.date,
      leadDays: optional(field.leadDays),
      repeatMonths: optional(wholeNumber(1, 60, 'months_range')),
      status: choice(['scheduled', 'done', 'dismissed']).optional(),
      // The reminder's `cycle` when its status was set: a later deadline opens it again.
      closedFor: optional(text(40)),
    },
    defaults: { kind: 'custom', status: 'scheduled' },
  }),
};

export const RESOURCE_NAMES = Object.keys(RESOURCES);

export const vehicleIdOf = (resource, record) =>
  resource === 'vehicles' ? record.id : record.vehicleId;

/** A VehicleRecord: `{ vehicle, documents, documentPages, serviceRecords, receipts, odometerReadings, reminders }`. */
export function emptyVehicleRecord(vehicle) {
  const lists = Object.values(RESOURCES).flatMap(({ list }) => (list ? [[list, []]] : []));
  return { vehicle, ...Object.fromEntries(lists) };
}
