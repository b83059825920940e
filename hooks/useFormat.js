import { useTranslation } from 'react-i18next';
import { formatPhone } from '../domain/contact.js';
import { formatKm } from '../domain/distance.js';
import { formatDate, formatDay, formatInstant, formatLongDay } from '../domain/formatDate.js';
import { formatMoney } from '../domain/money.js';
import { formatPlate } from '../domain/plate.js';
import { dateInTanzania, formatTime, timeInTanzania } from '../domain/time.js';

const isInstant = (value) => typeof value !== 'string' || value.includes('T');
const dateOf = (value) => (isInstant(value) ? dateInTanzania(value) : value);
const clockOf = (value) => (isInstant(value) ? timeInTanzania(value) : value);

const orBlank = (format) => (value) => ((value ?? '') === '' ? '' : format(value));

const formatsIn = (language) => ({
  language,
  date: orBlank((value) => formatDate(dateOf(value), language)),
  day: orBlank((value) => formatDay(dateOf(value), language)),
  longDay: orBlank((value) => formatLongDay(dateOf(value), language)),
  time: orBlank((value) => formatTime(clockOf(value), language)),
  dateTime: orBlank((instant) => formatInstant(instant, language)),
  money: orBlank(formatMoney),
  km: orBlank(formatKm),
  plate: orBlank(formatPlate),
  phone: orBlank(formatPhone),
});

const FORMATS = { en: formatsIn('en'), sw: formatsIn('sw') };

/** Values worded in the current language. Instants are shown in East Africa Time. */
export function useFormat() {
  return FORMATS[useTranslation().i18n.language];
}
