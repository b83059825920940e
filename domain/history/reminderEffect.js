import * as field from '../fields.js';
import { startOfServiceWait, nextService } from '../records/nextService.js';
import { isRoutine } from './guessKinds.js';

function outcomeOf(now, next) {
  if (!next) return 'none';
  if (!now) return 'starts';
  return now.dueDate === next.dueDate && now.dueKm === next.dueKm ? 'stays' : 'moves';
}

/**
 * What saving a form's `typed` values, over `stored` if given, does to the service reminder:
 * whether the record `counts` as a service, the `next` service, and an `outcome` to word it by,
 * which is null while the date cannot be read.
 */
export function reminderEffect(vehicleRecord, typed, stored) {
  const date = field.date.safeParse(typed.date).data;
  if (!date) return { counts: isRoutine(typed), outcome: null };
  const odometerKm = field.kilometres.safeParse(typed.odometerKm).data ?? null;
  const draft = { createdAt: 'later', ...stored, ...typed, date, odometerKm };
  const others = vehicleRecord.serviceRecords.filter(({ id }) => id !== stored?.id);
  // A form with nothing in it yet is no work of any kind.
  const isBlank = draft.kinds.length === 0 && !draft.description?.trim();
  const serviceRecords = isBlank ? vehicleRecord.serviceRecords : [...others, draft];

  const next = nextService({ ...vehicleRecord, serviceRecords });
  const isStart = startOfServiceWait(serviceRecords) === draft;
  return {
    counts: isStart || isRoutine(draft),
    outcome: outcomeOf(nextService(vehicleRecord), next),
    next,
    wantsReading: isStart && odometerKm === null && vehicleRecord.vehicle.serviceEveryKm !== null,
  };
}
