// What is said of a reminder, and when. Server and device make the same keys, so each is said once.
import { daysBetween } from '../dates.js';
import { dateInTanzania, toInstant } from '../time.js';
import { lastReadingWellBefore, lastRoutineService } from './nextService.js';
import { DEFAULT_LEAD_DAYS, isOpen, nameOf, noticesOf, remindersOf } from './reminders.js';

const DAYS_WORTH_TELLING_LATE = 30;

export const linkOf = ({ id, documentId }) =>
  documentId ? `documents/${documentId}` : `reminders/${id}`;

function serviceRound(vehicleRecord, { cycle, dueDate, dueKm, leadDays }) {
  const enteredOn = dateInTanzania(lastRoutineService(vehicleRecord.serviceRecords).createdAt);
  // An old history typed in record by record is overdue after each of them.
  if (enteredOn > dueDate) return `entered-${enteredOn.slice(0, 7)}`;
  if (dueKm === null) return cycle;
  // A reading that puts an estimate well off again earns new notices; a small drift does not.
  const days = Math.max(leadDays, DEFAULT_LEAD_DAYS);
  return `${cycle}/${lastReadingWellBefore(vehicleRecord, days) ?? ''}`;
}

/** The open reminders of a VehicleRecord, with all that their notices need. */
export const remindersToTell = (vehicleRecord, viewer) =>
  remindersOf(vehicleRecord, viewer)
    .filter(isOpen)
    .map((reminder) => ({
      ...reminder,
      plate: vehicleRecord.vehicle.plate,
      round: reminder.source === 'service' ? serviceRound(vehicleRecord, reminder) : null,
    }));

function timing(days) {
  if (days < 0) return 'past';
  return ['today', 'tomorrow'][days] ?? 'ahead';
}

/** Worded for the day of `toldAt`, which is later than `at` when the notice was missed. */
function describe(reminder, { stage, dueDate, at }, toldAt = at) {
  const { id, source, plate, round, leadDays, dueByKm, dueKm } = reminder;
  const days = daysBetween(dateInTanzania(toldAt), dueDate);
  const topic = `reminder/${id}/${round ?? dueDate}`;
  return {
    topic,
    stage,
    at,
    key: stage === 'lead' ? `${topic}/lead-${leadDays}` : `${topic}/due`,
    type: `reminder.${dueByKm ? 'serviceByKm' : source}.${timing(days)}`,
    params: { plate, ...nameOf(reminder), dueDate, days, ...(dueByKm && { dueKm }) },
    link: linkOf(reminder),
  };
}

/** The latest notice whose time has come, unless it is no longer worth telling. */
export function noticeDue(reminder, now) {
  const instant = toInstant(now);
  const latest = noticesOf(reminder).findLast(({ at }) => at <= instant);
  if (!latest) return null;
  const days = daysBetween(dateInTanzania(now), latest.dueDate);
  // Before 08:00 on the day itself, the day's own notice is only hours away.
  if (latest.stage === 'lead' && days === 0) return null;
  if (days < -DAYS_WORTH_TELLING_LATE && reminder.source !== 'service') return null;
  return describe(reminder, latest, instant);
}

/** The notices still to come, soonest first, with `more` further times of a repeating reminder. */
export function noticesAhead(reminder, now, more = 1) {
  const instant = toInstant(now);
  return noticesOf(reminder, more)
    .filter(({ at }) => at > instant)
    .map((notice) => describe(reminder, notice));
}
