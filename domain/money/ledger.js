// Every sum of a vehicle's money is made from its lines, so that no two totals can disagree.
import { groupBy } from '../groupBy.js';
import { countedHandIns, inEntryOrder, turnOfEntry } from './handIns.js';

export { inEntryOrder };

export const HAND_IN = 'hand_in';
export const SERVICE = 'service';

/** Whether a cost is the present owner's. */
export const isSincePurchase = (vehicle, { date, inherited }) =>
  !inherited && date >= (vehicle?.purchaseDate ?? '');

/** A paper's cost that two phones both added counts once. */
function countedExpenses({ expenses = [] }) {
  const ofPapers = expenses.filter(({ documentId }) => documentId).sort(inEntryOrder);
  const last = new Map(ofPapers.map((expense) => [expense.documentId, expense]));
  return expenses.filter((one) => !one.documentId || last.get(one.documentId) === one);
}

/**
 * A VehicleRecord's money from one date to another, both included, in no order. Each line is
 * `{ resource, entry, vehicleId, date, kind, incomeTzs, costTzs, assignmentId }`.
 */
export function linesOf(vehicleRecord, { from, to } = {}) {
  const turnOf = turnOfEntry(vehicleRecord);
  const lines = (resource, entries, moneyOf) =>
    entries
      .filter(({ date }) => (!from || date >= from) && (!to || date <= to))
      .map((entry) => ({
        resource,
        entry,
        vehicleId: entry.vehicleId,
        date: entry.date,
        assignmentId: turnOf(entry)?.id ?? null,
        incomeTzs: 0,
        costTzs: 0,
        ...moneyOf(entry),
      }));
  const isMine = (entry) => isSincePurchase(vehicleRecord.vehicle, entry);
  const bills = vehicleRecord.serviceRecords.filter((one) => one.costTzs && isMine(one));
  return [
    ...lines('hand-ins', countedHandIns(vehicleRecord), ({ amountTzs }) => ({
      kind: HAND_IN,
      incomeTzs: amountTzs,
    })),
    ...lines('expenses', countedExpenses(vehicleRecord), (expense) => ({
      kind: expense.kind,
      // One from before the purchase keeps its line, since no other list would show it.
      [isMine(expense) ? 'costTzs' : 'uncountedTzs']: expense.amountTzs,
    })),
    ...lines('service-records', bills, ({ costTzs }) => ({ kind: SERVICE, costTzs })),
  ];
}

/** What is left of the income from a date on, after the costs; null where nothing was entered. */
export function resultSince(vehicleRecord, from) {
  const lines = linesOf(vehicleRecord, { from });
  return lines.length > 0 ? sumsOf(lines).netTzs : null;
}

export function sumsOf(lines) {
  const sum = (name) => lines.reduce((total, line) => total + line[name], 0);
  const [incomeTzs, costTzs] = [sum('incomeTzs'), sum('costTzs')];
  return { incomeTzs, costTzs, netTzs: incomeTzs - costTzs };
}

export const monthOf = (date) => date.slice(0, 7);

const KEYS = {
  month: ({ date }) => monthOf(date),
  kind: ({ kind }) => kind,
  vehicle: ({ vehicleId }) => vehicleId,
  driver: ({ assignmentId }) => assignmentId,
};

/** `sumsOf` with a `key` for each `month`, `kind`, `vehicle` or `driver` (an assignment's id, or null). */
export const sumsBy = (lines, what) =>
  [...groupBy(lines, KEYS[what])].map(([key, own]) => ({ key, ...sumsOf(own) }));

/** The cost that was entered for a paper, or undefined. */
export const costOfPaper = (vehicleRecord, documentId) =>
  countedExpenses(vehicleRecord).find((expense) => expense.documentId === documentId);

/** The kind of expense that paying for a paper is. */
export const kindOfPaperCost = ({ type }) =>
  ({ insurance: 'insurance', other: 'other' })[type] ?? 'licence';
