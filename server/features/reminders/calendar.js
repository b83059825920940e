import { addDays } from '../../../domain/dates.js';
import { NOTICE_HOUR } from '../../../domain/noticeHours.js';
import { formatPlate } from '../../../domain/plate.js';
import { reminderHeading } from '../../../domain/records/reminderWords.js';
import { dueDatesOf } from '../../../domain/records/repeats.js';
import { DAY, HOUR, millisOf, MINUTE, SECOND } from '../../../domain/time.js';
import { Refusal } from '../../../domain/refusal.js';
import { textsIn } from '../../texts.js';

const MONTHS_AHEAD = 24;
export const MAX_EVENTS = 5000;

// Each time is an event of its own, since a monthly RRULE for the 31st skips the shorter months.
function eventsOf(reminder, summary, now) {
  const { id, occurrence = 0, repeatMonths, leadDays } = reminder;
  const dates = dueDatesOf(reminder, repeatMonths ? Math.ceil(MONTHS_AHEAD / repeatMonths) : 0);
  return dates.map((date, index) => ({
    id: `${id}-${occurrence + index}@gari-langu`,
    // A calendar replaces an event that it knows only with a later version.
    sequence: Math.floor(millisOf(now) / MINUTE),
    stamp: new Date(now),
    allDay: true,
    start: new Date(date),
    end: new Date(addDays(date, 1)),
    summary,
    transparency: 'TRANSPARENT',
    alarmDays: [leadDays, 0],
  }));
}

/** A worker's job, since thousands of events take seconds to write. `reminders` are the open ones. */
export async function calendarOf({ reminders, vehicles, language, now }) {
  const t = textsIn(language);
  const plates = new Map(vehicles.map(({ id, plate }) => [id, formatPlate(plate)]));
  const events = [];
  for (const reminder of reminders) {
    const summary = `${plates.get(reminder.vehicleId)}: ${reminderHeading(reminder, t)}`;
    events.push(...eventsOf(reminder, summary, now));
    if (events.length > MAX_EVENTS) throw new Refusal(413, 'calendar_too_large');
  }
  const { default: ical } = await import('ical-generator');
  const name = t('common.appName');
  const calendar = ical({ name, prodId: { company: name, product: name, language } });
  for (const { alarmDays, ...fields } of events) {
    const event = calendar.createEvent(fields);
    for (const days of alarmDays) {
      // Unless told through this setter, the library counts an alarm after the start from the end.
      event.createAlarm({ trigger: (days * DAY - NOTICE_HOUR * HOUR) / SECOND }).relatesTo('START');
    }
  }
  return calendar.toString();
}
