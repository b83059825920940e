// Reminders are derived from a VehicleRecord, so they appear offline at once and device and server agree.
// One that follows a document has the document's id, and the service reminder has the vehicle's.
import { addDays, addMonths, daysBetween } from '../dates.js';
import { dateInTanzania, HOUR, instantInTanzania, millisOf } from '../time.js';
import { nextService } from './nextService.js';
import { paperDeadlines } from './paperDeadlines.js';

export const DEFAULT_LEAD_DAYS = 14;
export const NOTICE_HOUR = 8;
const NOTICE_TIME = `0${NOTICE_HOUR}:00`;

export const isOpen = ({ status }) => status === 'scheduled' || status === 'sent';

/** The reminder's due date and, if it repeats, the `more` that follow. */
export function dueDatesOf({ dueDate, firstDate, occurrence, repeatMonths }, more) {
  const following = (_, index) => addMonths(firstDate, (occurrence + index + 1) * repeatMonths);
  return [dueDate, ...(repeatMonths ? Array.from({ length: more }, following) : [])];
}

/** Two notices for each due date, in order: the lead days before it, then on the day. */
function noticeDaysOf(reminder, more = 1) {
  return dueDatesOf(reminder, more).flatMap((dueDate, index, dates) => {
    const leadDate = addDays(dueDate, -reminder.leadDays);
    // A long lead waits until the time before has passed.
    const waits = index > 0 && leadDate <= dates[index - 1];
    const first = waits ? addDays(dates[index - 1], 1) : leadDate;
    return [
      { stage: 'lead', dueDate, day: first },
      { stage: 'due', dueDate, day: dueDate },
    ];
  });
}

export const noticesOf = (reminder, more) =>
  noticeDaysOf(reminder, more).map(({ stage, dueDate, day }) => ({
    stage,
    dueDate,
    at: instantInTanzania(day, NOTICE_TIME),
  }));

/** What to call a reminder: the owner's own `name`, or the key of a text. */
export function nameOf({ source, title, preset, documentType }) {
  if (title) return { name: title };
  if (source !== 'document') return { nameKey: `reminders.untitled.${source}` };
  return { nameKey: preset ? `preset.${preset}` : `documentType.${documentType}` };
}

/** Each occurrence counts from the first, so one set for the 31st returns to the 31st. */
function currentOccurrence({ dueDate, repeatMonths, status, closedFor }, leadDays, today) {
  const leadWindowEnd = addDays(today, leadDays);
  let date = dueDate;
  for (let occurrence = 0; ; occurrence += 1) {
    const next = addMonths(dueDate, (occurrence + 1) * repeatMonths);
    // Stopping a series finishes none of its times, so it can go on from where it was.
    const isDone = date < closedFor || (date === closedFor && status !== 'dismissed');
    const isClosed = closedFor !== null && isDone && date < '2101';
    // One left unanswered must not silence the next.
    const isOvertaken = date < today && next <= leadWindowEnd;
    if (!isClosed && !isOvertaken) return { dueDate: date, occurrence };
    date = next;
  }
}

function customDeadline(stored, leadDays, today) {
  const { id, kind, title, repeatMonths, dueDate: firstDate } = stored;
  const current =
    repeatMonths === null
      ? { dueDate: firstDate, occurrence: 0 }
      : currentOccurrence(stored, stored.leadDays ?? leadDays, today);
  const cycle = current.dueDate;
  return { id, source: 'custom', kind, title, ...current, firstDate, cycle, repeatMonths };
}

function closedStatus(deadline, stored) {
  if (deadline.renewed) return 'done';
  if (!stored || stored.status === 'scheduled') return null;
  if (stored.derived) return stored.closedFor === deadline.cycle ? stored.status : null;
  return stored.repeatMonths !== null && stored.status === 'done' ? null : stored.status;
}

/** The fields that give a reminder this status; `scheduled` opens it again. */
export function statusFields({ cycle, repeatMonths }, status) {
  if (status !== 'scheduled') return { status, closedFor: cycle };
  // The earlier times of a repeating one stay closed.
  return { status, closedFor: repeatMonths ? addDays(cycle, -1) : null };
}

export const bySoonest = (a, b) => daysBetween(b.dueDate, a.dueDate) || (a.id < b.id ? -1 : 1);

/** Every reminder of a VehicleRecord, soonest first. `leadDays` is the viewer's setting. */
export function remindersOf(vehicleRecord, { leadDays = DEFAULT_LEAD_DAYS, now }) {
  const { vehicle, documents, reminders } = vehicleRecord;
  if (vehicle.deletedAt) return [];
  const lastNoticeDay = dateInTanzania(millisOf(now) - NOTICE_HOUR * HOUR);
  const storedById = new Map(reminders.map((stored) => [stored.id, stored]));
  const service = nextService(vehicleRecord);
  const deadlines = [
    ...paperDeadlines(documents, storedById, dateInTanzania(now)),
    ...(service ? [{ id: vehicle.id, source: 'service', kind: 'service', ...service }] : []),
    ...reminders
      .filter(({ derived }) => !derived)
      .map((stored) => customDeadline(stored, leadDays, dateInTanzania(now))),
  ];

  return deadlines
    .map(({ ownLeadDays, ...deadline }) => {
      const stored = storedById.get(deadline.id);
      const chosenLeadDays = ownLeadDays ?? stored?.leadDays;
      const reminder = {
        vehicleId: vehicle.id,
        title: null,
        documentId: null,
        ...deadline,
        leadDays: chosenLeadDays ?? leadDays,
        followsSetting: !chosenLeadDays,
      };
      const closed = closedStatus(deadline, stored);
      if (closed) return { ...reminder, status: closed, notifyOn: null };
      const notices = noticeDaysOf(reminder);
      const next = notices.find(({ day }) => day > lastNoticeDay);
      return {
        ...reminder,
        status: next === notices[0] ? 'scheduled' : 'sent',
        notifyOn: next?.day ?? null,
      };
    })
    .sort(bySoonest);
}
