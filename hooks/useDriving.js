import { licenceAsPaper } from '../domain/drivers/assignments.js';
import { paperSeries } from '../domain/records/papers.js';
import { findRecord } from '../domain/records/vehicleRecord.js';
import { useLeadDays } from './owner/useReminders';
import { useServerQuery } from './useServerQuery';
import { useToday } from './useToday';
import { useVehicleRecords } from './useVehicleRecords';

/** `{ record, entry }`: an entry by its id, and the VehicleRecord that holds it. Empty if there is none. */
export function useEntry(resource, id) {
  const record = useVehicleRecords().find((one) => findRecord(one, resource, id));
  return { record, entry: record && findRecord(record, resource, id) };
}

/** An assignment's licence as a series from `paperSeries`. */
export function useLicenceSeries(assignment) {
  const viewer = { today: useToday(), leadDays: useLeadDays() };
  return assignment && paperSeries([licenceAsPaper(assignment)], viewer)[0];
}

/** The number of the owner of a vehicle that the user drives, also with no network. */
export function useOwnerPhone({ ownerId }) {
  const { data } = useServerQuery('/me/owners', {
    refreshOn: ['access.changed'],
    keepOffline: true,
  });
  return data?.items.find(({ id }) => id === ownerId)?.phone;
}
