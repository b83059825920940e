import { mostUrgentFirst, paperStanding } from '../../domain/records/papers.js';
import { isInUse } from '../../domain/records/resources/vehicles.js';
import { perRecord } from '../../utils/perRecord.js';
import { useToday } from '../useToday';
import { useVehicleRecord, useVehicleRecords } from '../useVehicleRecords';
import { useLeadDays } from './useReminders';

export const standingOf = perRecord((record, today, leadDays) =>
  paperStanding(record, { today, leadDays }),
);

function useStandingOf() {
  const today = useToday();
  const leadDays = useLeadDays();
  return (record) =>
    record && isInUse(record.vehicle) ? standingOf(record, today, leadDays) : undefined;
}

/** Every vehicle's record with its `paperStanding`, most urgent first. */
export function useVehicleStandings() {
  const standing = useStandingOf();
  return mostUrgentFirst(useVehicleRecords().map(standing));
}

/** One of them; undefined when the device has no such vehicle, or it is sold or deleted. */
export function useVehicleStanding(vehicleId) {
  const standing = useStandingOf();
  return standing(useVehicleRecord(vehicleId));
}

/** `{ standing, series, document }` for a document's id, or undefined. */
export function usePaper(documentId) {
  const isWanted = ({ id }) => id === documentId;
  const record = useVehicleRecords().find(({ documents }) => documents.some(isWanted));
  const standing = useStandingOf()(record);
  const series = standing?.series.find(({ papers }) => papers.some(isWanted));
  return series && { standing, series, document: series.papers.find(isWanted) };
}
