import { formatMoney } from '../../../domain/money.js';
import { litresOf, unitOf } from '../../../domain/money/fuel.js';
import { inEntryOrder, linesOf, sumsBy, sumsOf } from '../../../domain/money/ledger.js';
import { formatPlate } from '../../../domain/plate.js';
import { Refusal } from '../../../domain/refusal.js';
import { textsIn } from '../../texts.js';
import { loadEntries } from './queries.js';

const MAX_LINES = 50_000;
const SOURCES = ['expenses', 'hand-ins', 'service-records', 'assignments'];

/** A vehicle's money as sheets for `workbookOf`: every line, and the sums of each month. */
export async function moneySheets(db, vehicleId, { language, ...period }) {
  const t = textsIn(language);
  const record = await loadEntries(db, vehicleId, SOURCES, (entry) => entry);
  const lines = linesOf(record, period).sort((a, b) => inEntryOrder(a.entry, b.entry));
  if (lines.length > MAX_LINES) throw new Refusal(413, 'money_export_too_large');

  const names = new Map(record.assignments.map(({ id, name }) => [id, name]));
  const column = (key, type, width) => ({ key, type, width, heading: t(`moneyFile.${key}`) });
  const sums = [column('incomeTzs', 'money'), column('costTzs', 'money')];
  const rowOf = ({ entry, date, kind, incomeTzs, costTzs, uncountedTzs, assignmentId }) => ({
    date,
    plate: formatPlate(record.vehicle.plate),
    kind: t(`money.kind.${kind}`),
    incomeTzs: incomeTzs || null,
    costTzs: costTzs || null,
    ...(kind === 'fuel' && { [unitOf(record.vehicle, entry)]: litresOf(entry) }),
    odometerKm: entry.odometerKm,
    driver: names.get(assignmentId),
    note:
      [
        uncountedTzs && t('sales.purchase.before', { amount: formatMoney(uncountedTzs) }),
        entry.note ?? entry.description,
      ]
        .filter(Boolean)
        .join('. ') || null,
  });
  const rows = lines.map(rowOf);
  const quantities = ['litre', 'kg'].filter((unit) => rows.some((row) => row[unit]));
  return [
    {
      name: t('moneyFile.entries'),
      columns: [
        column('date', 'date'),
        column('plate'),
        column('kind', 'text', 22),
        ...sums,
        ...quantities.map((unit) => column(unit, 'decimal')),
        column('odometerKm', 'number'),
        column('driver', 'text', 20),
        column('note', 'text', 40),
      ],
      rows,
    },
    {
      name: t('moneyFile.months'),
      columns: [column('key'), ...sums, column('netTzs', 'money')],
      rows: [...sumsBy(lines, 'month'), { key: t('history.costs.total'), ...sumsOf(lines) }],
    },
  ];
}
