// The days on which a reminder sends a notice.
import { addDays } from '../dates.js';
import { NOTICE_TIME } from '../noticeHours.js';
import { instantInTanzania } from '../time.js';
import { dueDatesOf } from './repeats.js';

const DAYS_AFTER_LAPSE = [1, 7];

function lapseDaysOf({ source, resumesOn }, dueDate) {
  if (source !== 'document' && source !== 'licence') return [];
  return DAYS_AFTER_LAPSE.map((days) => ({
    stage: 'lapsed',
    dueDate,
    day: addDays(dueDate, days),
  })).filter(({ day }) => !resumesOn || day < resumesOn);
}

/** The notices of each due date, in order: the lead days before it, on the day, and after a lapse. */
export function noticeDaysOf(reminder, more = 1) {
  return dueDatesOf(reminder, more).flatMap((dueDate, index, dates) => {
    const leadDate = addDays(dueDate, -reminder.leadDays);
    // If the warning is longer than the repeat, it starts the day after the previous due date.
    const waits = index > 0 && leadDate <= dates[index - 1];
    const first = waits ? addDays(dates[index - 1], 1) : leadDate;
    return [
      { stage: 'lead', dueDate, day: first },
      { stage: 'due', dueDate, day: dueDate },
      ...lapseDaysOf(reminder, dueDate),
    ];
  });
}

export const noticesOf = (reminder, more) =>
  noticeDaysOf(reminder, more).map(({ stage, dueDate, day }) => ({
    stage,
    dueDate,
    at: instantInTanzania(day, NOTICE_TIME),
  }));
