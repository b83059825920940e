import { formatDate, formatInstant } from '../domain/formatDate.js';
import { formatKm } from '../domain/distance.js';
import { formatMoney } from '../domain/money.js';
import { i18n } from '../utils/i18n';
import { confirm } from './dialogs';

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:/;
const DATE = /^\d{4}-\d\d-\d\d$/;
const UNREADABLE = /(^id|Id|Url|^lat|^lng)$/;
const CHOICE_TEXTS = {
  method: 'payments.method',
  delivery: 'orders.delivery',
  kinds: 'work',
  type: 'emergencies.type',
  category: 'parts.category',
};

/** A value in words, going by what its name and shape say that it is. */
function wordsFor(name, value) {
  if ((value ?? '').length === 0) return i18n.t('repeats.empty');
  if (Array.isArray(value)) return value.map((each) => wordsFor(name, each)).join('; ');
  if (typeof value === 'object') {
    const parts = Object.entries(value).filter(([part]) => !UNREADABLE.test(part));
    return parts.map((part) => wordsFor(...part)).join(' ');
  }
  if (typeof value === 'boolean') return i18n.t(value ? 'repeats.yes' : 'repeats.no');
  if (name.endsWith('Tzs')) return formatMoney(value);
  if (name.endsWith('Km')) return formatKm(value);
  if (name === 'qty') return `${value} ×`;
  if (INSTANT.test(value)) return formatInstant(value, i18n.language);
  if (DATE.test(value)) return formatDate(value, i18n.language);
  const typed = String(value);
  return name in CHOICE_TEXTS
    ? i18n.t(`${CHOICE_TEXTS[name]}.${value}`, { defaultValue: typed })
    : typed;
}

function describeChange(name, arrived, now) {
  const label = i18n.t([`repeats.field.${name}`, 'repeats.field.other']);
  if (UNREADABLE.test(name)) return i18n.t('repeats.differs', { label });
  const values = { arrived: wordsFor(name, arrived[name]), now: wordsFor(name, now[name]) };
  return i18n.t('repeats.change', { label, ...values });
}

/** Shows what arrived beside what the user has now, and resolves to whether to apply `correction`. */
export function askAboutRepeat({ request, arrived, names }, correction) {
  const changes = new Set(names.map((name) => describeChange(name, arrived, request.body)));
  return confirm({
    title: i18n.t('repeats.title'),
    message: [...changes, i18n.t(correction?.help ?? 'repeats.help.none')].join('\n\n'),
    confirmLabel: i18n.t(correction ? 'repeats.apply' : 'repeats.understood'),
    cancelLabel: i18n.t('repeats.keep'),
    onlyTells: !correction,
    third: request.mayBeAnother && { label: i18n.t('repeats.both'), answer: 'both' },
  });
}
