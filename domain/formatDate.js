import { dateParts, weekdayOf } from './dates.js';
import { dateInTanzania, formatTime, timeInTanzania } from './time.js';

// date-fns has no Swahili locale, and Hermes may have no Swahili data.
const words = (text) => text.split(' ');
const MONTHS = {
  en: words(
    'January February March April May June July August September October November December',
  ),
  sw: words('Januari Februari Machi Aprili Mei Juni Julai Agosti Septemba Oktoba Novemba Desemba'),
};
const WEEKDAYS = {
  en: words('Monday Tuesday Wednesday Thursday Friday Saturday Sunday'),
  sw: words('Jumatatu Jumanne Jumatano Alhamisi Ijumaa Jumamosi Jumapili'),
};
const SHORT_WEEKDAYS = {
  en: words('Mon Tue Wed Thu Fri Sat Sun'),
  sw: words('Jtt Jnn Jtn Alh Iju Jmo Jpi'),
};

export const monthName = (month, language) => MONTHS[language][month - 1];
export const weekdayName = (weekday, language) => WEEKDAYS[language][weekday - 1];
export const shortWeekdayName = (weekday, language) => SHORT_WEEKDAYS[language][weekday - 1];

function dayAndMonth(date, language) {
  const { month, day } = dateParts(date);
  return `${day} ${monthName(month, language).slice(0, 3)}`;
}

/** `15 Jan 2027` */
export const formatDate = (date, language) => `${dayAndMonth(date, language)} ${date.slice(0, 4)}`;

/** `Thu 7 Jan` */
export const formatDay = (date, language) =>
  `${shortWeekdayName(weekdayOf(date), language)} ${dayAndMonth(date, language)}`;

/** `Wednesday 6 January` */
export function formatLongDay(date, language) {
  const { month, day } = dateParts(date);
  return `${weekdayName(weekdayOf(date), language)} ${day} ${monthName(month, language)}`;
}

/** `Thu 7 Jan, 08:00`, in East Africa Time */
export const formatInstant = (instant, language) =>
  `${formatDay(dateInTanzania(instant), language)}, ${formatTime(timeInTanzania(instant), language)}`;
