// A driver's hesabu in words, for screens and for a message.
import { addDays } from '../dates.js';
import { formatDate } from '../formatDate.js';
import { formatMoney } from '../money.js';
import { formatPlate } from '../plate.js';
import { balanceOf, paymentsOf, termsOf } from './hesabu.js';

export const rateText = ({ amountTzs, per }, t) =>
  t(`hesabu.rate.${per}`, { amount: formatMoney(amountTzs) });

export const mkatabaText = ({ paidTzs, totalTzs }, t) =>
  t('hesabu.progress', { paid: formatMoney(paidTzs), total: formatMoney(totalTzs) });

export function daysText({ date, until }, language) {
  const dates = until && until !== date ? [date, until] : [date];
  return dates.map((one) => formatDate(one, language)).join(' – ');
}

/** A turn's hesabu from one date to another, both included, or null if it had no rate by then. */
export function statementOf(vehicleRecord, turn, { from, to }, { t, language }) {
  const closing = balanceOf(vehicleRecord, turn, to);
  if (!closing) return null;
  const opening = balanceOf(vehicleRecord, turn, addDays(from, -1));
  const start = from > closing.since ? from : closing.since;
  const line = (key, amountTzs) => `${t(`hesabu.statement.${key}`)}: ${formatMoney(amountTzs)}`;
  const owed = (key, tzs) => (tzs < 0 ? line(`${key}Ahead`, -tzs) : line(key, tzs));
  const inPeriod = (name) => closing[name] - (opening?.[name] ?? 0);
  const { rates, excusedDays } = termsOf(vehicleRecord, turn);
  const held = rates.filter(
    (rate, index) =>
      rate.date <= to && !(rates[index + 1]?.date <= (rate.date > start ? rate.date : start)),
  );
  return [
    `${t('hesabu.title')}: ${turn.name}, ${formatPlate(vehicleRecord.vehicle.plate)}`,
    daysText({ date: start, until: to }, language),
    ...held.map(
      (rate) =>
        `${rateText(rate, t)}, ${t('hesabu.from', { date: formatDate(rate.date, language) })}`,
    ),
    ...excusedDays
      .filter(({ date, until }) => date <= to && (until ?? date) >= start)
      .map((days) => `${t('hesabu.excused')}: ${daysText(days, language)}`),
    '',
    owed('opening', opening?.owedTzs ?? 0),
    line('due', inPeriod('dueTzs')),
    line('paid', inPeriod('paidTzs')),
    ...paymentsOf(vehicleRecord, turn, to)
      .filter(({ date }) => date >= start)
      .map(({ date, amountTzs }) => `• ${formatDate(date, language)}: ${formatMoney(amountTzs)}`),
    '',
    owed('closing', closing.owedTzs),
    ...(closing.daysBehind > 0 ? [t('hesabu.behind', { count: closing.daysBehind })] : []),
    ...(closing.mkataba ? [mkatabaText(closing.mkataba, t)] : []),
  ].join('\n');
}
