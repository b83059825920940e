// A reminder's notices and their times. Server and device give a notice the same key, so it shows
// once.
import { daysBetween } from '../dates.js';
import { SETTLING_TIME } from '../noticeHours.js';
import { dateInTanzania, instantInTanzania, later, toInstant } from '../time.js';
import { lastReadingWellBefore, startOfServiceWait } from './nextService.js';
import { noticesOf } from './noticeDays.js';
import { DEFAULT_LEAD_DAYS, isOpen, nameOf, remindersOf } from './reminders.js';

const DAYS_WORTH_TELLING_LATE = 30;

const PATHS = { document: 'documents', licence: 'assignments' };
export const linkOf = ({ id, source }) => `${PATHS[source] ?? 'reminders'}/${id}`;

function serviceRound(vehicleRecord, { cycle, dueDate, dueKm, leadDays }) {
  const enteredOn = dateInTanzania(startOfServiceWait(vehicleRecord.serviceRecords).createdAt);
  // While old services are typed in one by one, the next service looks overdue after each of them.
  if (enteredOn > dueDate) return `entered-${enteredOn.slice(0, 7)}`;
  if (dueKm === null) return cycle;
  // Notices start over only if a reading moved the estimated date far away again, not for a small
  // shift.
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
      ...(reminder.source === 'service' && {
        round: serviceRound(vehicleRecord, reminder),
        enteredAt: startOfServiceWait(vehicleRecord.serviceRecords).createdAt,
      }),
    }));

function timing(days) {
  if (days < 0) return 'past';
  return ['today', 'tomorrow'][days] ?? 'ahead';
}

/** The same notice in the words of another day. One that counts no days stays as it is. */
export function wordedAt(notice, instant) {
  if (notice.params.days === undefined) return notice;
  const days = daysBetween(dateInTanzania(instant), notice.params.dueDate);
  const type = notice.type.replace(/\w+$/, timing(days));
  return { ...notice, type, params: { ...notice.params, days } };
}

const topicOf = ({ id, round }, dueDate) => `reminder/${id}/${round ?? dueDate}`;

function said(reminder, dueDate, toldAt) {
  const { source, plate, dueByKm, dueKm } = reminder;
  const days = daysBetween(dateInTanzania(toldAt), dueDate);
  return {
    type: `reminder.${dueByKm ? 'serviceByKm' : source}.${timing(days)}`,
    params: { plate, ...nameOf(reminder), dueDate, days, ...(dueByKm && { dueKm }) },
    link: linkOf(reminder),
  };
}

/** Worded for the day of `toldAt`, which is later than `at` when the notice was missed. */
function describe(reminder, { stage, dueDate, at }, toldAt = at) {
  const topic = topicOf(reminder, dueDate);
  const days = stage === 'lead' ? reminder.leadDays : daysBetween(dueDate, dateInTanzania(at));
  const key = stage === 'due' ? `${topic}/due` : `${topic}/${stage}-${days}`;
  return { topic, stage, at, key, ...said(reminder, dueDate, toldAt) };
}

/** The end of the wait after a service was typed in, as a later one may be next. Null once over. */
function settlesAt({ enteredAt }, instant) {
  const end = enteredAt && enteredAt <= instant && later(enteredAt, SETTLING_TIME);
  return end && end > instant ? end : null;
}

/** The latest notice whose time has come, unless it is no longer worth telling. */
export function noticeDue(reminder, now) {
  const instant = toInstant(now);
  const latest = noticesOf(reminder).findLast(({ at }) => at <= instant);
  if (!latest || settlesAt(reminder, instant)) return null;
  const days = daysBetween(dateInTanzania(now), latest.dueDate);
  // Before 08:00 on the day itself, the day's own notice is only hours away.
  if (latest.stage === 'lead' && days === 0) return null;
  if (days < -DAYS_WORTH_TELLING_LATE && reminder.source !== 'service') return null;
  return describe(reminder, latest, instant);
}

/** When to ask `noticeDue` again, or null. */
export function nextNoticeAt(reminder, now) {
  const instant = toInstant(now);
  const next = noticesOf(reminder).find(({ at }) => at > instant)?.at;
  // When cover starts again no notice is sent, but the earlier one must be marked as settled.
  const resumesAt = reminder.resumesOn && instantInTanzania(reminder.resumesOn, '00:00');
  return settlesAt(reminder, instant) ?? next ?? resumesAt ?? null;
}

/** Each date of a reminder that stands, in today's words, with the notice that is `due` for it. */
export function deadlinesOf(reminder, now) {
  const due = noticeDue(reminder, now);
  const dates = new Set(noticesOf(reminder).map(({ dueDate }) => dueDate));
  return [...dates].map((dueDate) => {
    const topic = topicOf(reminder, dueDate);
    return { topic, said: said(reminder, dueDate, now), due: due?.topic === topic ? due : null };
  });
}

/** The notices still to come, soonest first, with `more` further times of a repeating reminder. */
export function noticesAhead(reminder, now, more = 1) {
  const instant = toInstant(now);
  return noticesOf(reminder, more)
    .filter(({ at }) => at > instant)
    .map((notice) => describe(reminder, notice));
}
