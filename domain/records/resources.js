// The kinds of entry that a vehicle's record is made of, each under its name in the API.
import { assignments, faults, offeredPapers } from './resources/drivers.js';
import { excusedDays, rates } from './resources/hesabu.js';
import { odometerReadings, receipts, serviceRecords } from './resources/history.js';
import { expenses, handIns } from './resources/money.js';
import { documentPages, documents } from './resources/papers.js';
import { reminders } from './resources/reminders.js';
import { vehicles } from './resources/vehicles.js';

export const RESOURCES = {
  vehicles,
  documents,
  'document-pages': documentPages,
  'service-records': serviceRecords,
  receipts,
  'odometer-readings': odometerReadings,
  reminders,
  assignments,
  faults,
  'offered-papers': offeredPapers,
  expenses,
  'hand-ins': handIns,
  rates,
  'excused-days': excusedDays,
};

export const RESOURCE_NAMES = Object.keys(RESOURCES);

export const resourcesWhere = (test) => RESOURCE_NAMES.filter((name) => test(RESOURCES[name]));

/** In the order in which they reach a phone. */
export const TIERS = ['papers', 'history'];
export const READING_RESOURCES = resourcesWhere(({ hasReading }) => hasReading);

export const vehicleIdOf = (resource, record) =>
  resource === 'vehicles' ? record.id : record.vehicleId;

/** The id of the entry that this one is deleted with, if its kind has a parent. */
export const parentIdOf = (resource, record) => record[RESOURCES[resource].parent?.field];

export const childResourcesOf = (resource) =>
  resourcesWhere(({ parent }) => parent?.resource === resource);

/** A stored entry with the fields that its kind has gained since. */
export function withDefaults(resource, stored) {
  const { defaults, upgrade } = RESOURCES[resource];
  return { id: stored.id, ...defaults, ...upgrade(stored) };
}
