import { tidy } from '../numbers.js';
import { byDate } from '../records/odometer.js';

/** The service records of these VehicleRecords, newest first. */
export const timelineOf = (vehicleRecords) =>
  vehicleRecords.flatMap(({ serviceRecords }) => serviceRecords).sort((a, b) => byDate(b, a));

/** The records of this `kind`, if given, in whose `textOf(record)` every word of `query` occurs. */
export function filterRecords(records, { query, kind }, textOf) {
  const ofKind = kind ? records.filter(({ kinds }) => kinds.includes(kind)) : records;
  const words = tidy(query).split(' ').filter(Boolean);
  if (words.length === 0) return ofKind;
  return ofKind.filter((record) => {
    const text = textOf(record).toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

export const garageNameOf = ({ garageName, attestation }) =>
  garageName ?? attestation?.garageName ?? null;

/** Each garage of a timeline once, as `{ garageId, garageName }`, the last used first. */
export function garagesUsed(timeline) {
  const garages = new Map();
  for (const record of timeline) {
    const garageName = garageNameOf(record);
    const key = garageName && (record.garageId ?? tidy(garageName));
    if (key && !garages.has(key)) garages.set(key, { garageId: record.garageId, garageName });
  }
  return [...garages.values()];
}
