import { isWithdrawn } from '../../../domain/bills/bill.js';
import { formatPhone } from '../../../domain/contact.js';
import { formatPlate } from '../../../domain/plate.js';
import { dateInTanzania, DAY, instantInTanzania, later } from '../../../domain/time.js';
import { textsIn } from '../../texts.js';
import { billsOf, debtsOf, describeBill } from './queries.js';

const TYPES = { number: 'number', odometerKm: 'number', date: 'date' };
const WIDTHS = { customerName: 24, description: 40, customerPhone: 18 };
const OF_BILL = ['number', 'date', 'plate', 'customerName'];

/** The bills and payments of these days, and all that is owed today, for `workbookOf`. */
export async function billSheets(db, garageId, { from, to, language }) {
  const t = textsIn(language);
  const [start, end] = [
    instantInTanzania(from, '00:00'),
    later(instantInTanzania(to, '00:00'), DAY),
  ];
  const during = (column) => (eb) => eb(column, '>=', start).and(column, '<', end);
  const bills = billsOf(db, garageId).select('versions').where(during('numberedAt'));
  const payments = billsOf(db, garageId)
    .innerJoin('payments', 'payments.subjectId', 'bills.bookingId')
    .select(['at', 'amountTzs', 'method'])
    .where((eb) => eb.and({ providerId: garageId, subjectType: 'booking' }))
    .where(during('at'));

  function billRow(row) {
    const { versions, ...bill } = describeBill(row);
    const { date, odometerKm, description } = versions.at(-1);
    if (!isWithdrawn(versions.at(-1))) return { ...bill, date, odometerKm, description };
    return { ...bill, date, paidTzs: null, description: t('billsFile.withdrawn') };
  }
  const paymentRow = (row) => ({
    ...row,
    date: dateInTanzania(row.at),
    method: t(`payments.method.${row.method}`),
  });
  const debtRow = (row) => ({
    ...row,
    date: dateInTanzania(row.owedSince),
    customerPhone: row.customerPhone && formatPhone(row.customerPhone),
  });
  const sheet = async (name, query, toRow, keys) => ({
    name: t(`billsFile.${name}`),
    columns: [...OF_BILL, ...keys].map((key) => ({
      key,
      heading: t(`billsFile.${key}`),
      type: key.endsWith('Tzs') ? 'money' : TYPES[key],
      width: WIDTHS[key],
    })),
    rows: (await query.execute()).map((row) => ({ ...toRow(row), plate: formatPlate(row.plate) })),
  });
  const sums = ['totalTzs', 'paidTzs', 'balanceTzs'];
  const debts = debtsOf(db, garageId).orderBy('owedSince');
  return [
    await sheet('bills', bills.orderBy('number'), billRow, ['description', 'odometerKm', ...sums]),
    await sheet('payments', payments.orderBy('at'), paymentRow, ['method', 'amountTzs']),
    await sheet('debts', debts, debtRow, ['customerPhone', 'totalTzs', 'balanceTzs']),
  ];
}
