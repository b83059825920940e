// A bill in words, once for its page, its text and its PDF. Rows are `[label, value]`.
import { formatBillNumber, isWithdrawn, workBesideLines } from '../../../domain/bills/bill.js';
import { formatPhone } from '../../../domain/contact.js';
import { formatKm } from '../../../domain/distance.js';
import { formatDate } from '../../../domain/formatDate.js';
import { formatMoney } from '../../../domain/money.js';
import { formatPlate } from '../../../domain/plate.js';
import { dateInTanzania } from '../../../domain/time.js';
import { textsIn } from '../../texts.js';

export const rowsOfItems = (items) =>
  items.map(({ description, amountTzs }) => [description, formatMoney(amountTzs)]);

/** Where the garage is found today, also on an old bill. */
export const contactOf = ({ address, phone }) =>
  [address, phone && formatPhone(phone)].filter(Boolean).join(' · ');

/** `shown` is any of the bill's versions. Only the one that stands says what is paid. */
export function billInWords(bill, shown, provider, language) {
  const t = textsIn(language);
  const date = (value) => value && formatDate(value, language);
  const km = (value) => value !== null && formatKm(value);
  const latest = bill.versions.at(-1);
  const stands = shown === latest && !isWithdrawn(latest);
  const number = formatBillNumber(bill.number);
  const paidRow = ({ at, method, amountTzs }) => [
    `${t('bills.paid')} · ${date(dateInTanzania(at))} · ${t(`payments.method.${method}`)}`,
    formatMoney(amountTzs),
  ];
  const trace = ({ version, action, at, totalTzs }) =>
    t(`bills.trace.${action}`, {
      version,
      date: date(dateInTanzania(at)),
      total: formatMoney(totalTzs),
    });
  return {
    garageName: shown.garageName,
    contact: contactOf(provider),
    title: t(shown.version > 1 ? 'bills.versionTitle' : 'bills.title', { number, ...shown }),
    warning: !stands && t(isWithdrawn(latest) ? 'bills.withdrawn' : 'bills.replaced', { number }),
    facts: [
      [t('bills.date'), date(shown.date)],
      [t('bills.vehicle'), shown.plate && formatPlate(shown.plate)],
      [t('bookings.odometer'), km(shown.odometerKm)],
      [t('bills.nextServiceDate'), date(shown.nextServiceDate)],
      [t('bills.nextServiceKm'), km(shown.nextServiceKm)],
    ].filter(([, value]) => value),
    work: workBesideLines(shown),
    lines: [
      ...rowsOfItems(shown.items),
      ...(shown.discountTzs ? [[t('bills.discount'), `−${formatMoney(shown.discountTzs)}`]] : []),
    ],
    total: [t('payments.total'), formatMoney(shown.totalTzs)],
    paid: stands ? bill.payments.filter(({ amountTzs }) => amountTzs > 0).map(paidRow) : [],
    balance: stands && [t('bills.balance'), formatMoney(bill.balanceTzs)],
    reason: shown.reason && t('bills.because', { reason: shown.reason }),
    versions: bill.versions.length > 1 ? bill.versions.map(trace) : [],
    disclaimer: t('bills.noTaxReceipt'),
  };
}

export function billAsText(words) {
  const rows = (...list) => list.filter(Boolean).map((row) => row.join(': '));
  return [
    [words.garageName, words.contact, words.title, words.warning],
    [...rows(...words.facts), words.work],
    rows(...words.lines, words.total, ...words.paid, words.balance),
    [...words.versions, words.reason],
    [words.disclaimer],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
