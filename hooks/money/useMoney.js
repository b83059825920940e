import { useMemo, useState } from 'react';
import { addMonths } from '../../domain/dates.js';
import { groupBy } from '../../domain/groupBy.js';
import { earns, waitingHandIns } from '../../domain/money/handIns.js';
import { inEntryOrder, linesOf, monthOf } from '../../domain/money/ledger.js';
import { perRecord } from '../../utils/perRecord.js';
import { useHistory } from '../owner/useHistory';
import { useToday } from '../useToday';

const ledgerOf = perRecord((record) => {
  const lines = linesOf(record);
  const byMonth = groupBy(lines, ({ date }) => monthOf(date));
  return { lines, byMonth, waiting: waitingHandIns(record) };
});

/** The money of one vehicle that the viewer keeps, or of all, with one `month` (YYYY-MM) open. */
export function useMoney(vehicleId) {
  const history = useHistory(vehicleId);
  const { vehicleRecords } = history;
  const thisMonth = monthOf(useToday());
  const [chosen, setChosen] = useState(null);
  const month = chosen ?? thisMonth;
  const ledgers = useMemo(() => vehicleRecords.map((one) => ledgerOf(one)), [vehicleRecords]);
  const lines = useMemo(() => ledgers.flatMap((one) => one.lines), [ledgers]);
  const step = (months) => () => setChosen(monthOf(addMonths(`${month}-01`, months)));
  return {
    ...history,
    lines,
    month,
    monthLines: ledgers
      .flatMap(({ byMonth }) => byMonth.get(month) ?? [])
      .sort((a, b) => inEntryOrder(b.entry, a.entry)),
    waiting: ledgers.flatMap(({ waiting }) => waiting).sort(inEntryOrder),
    hasIncome: vehicleRecords.some(earns),
    earlier: ledgers.some(({ byMonth }) => [...byMonth.keys()].some((one) => one < month))
      ? step(-1)
      : undefined,
    later: month < thisMonth ? step(1) : undefined,
  };
}
