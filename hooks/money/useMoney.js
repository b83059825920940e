import { useMemo, useState } from 'react';
import { addMonths } from '../../domain/dates.js';
import { earns, waitingHandIns } from '../../domain/money/handIns.js';
import { inEntryOrder, linesOf, monthOf } from '../../domain/money/ledger.js';
import { useHistory } from '../owner/useHistory';
import { useToday } from '../useToday';

/** The money of one vehicle that the viewer keeps, or of all, with one `month` (YYYY-MM) open. */
export function useMoney(vehicleId) {
  const history = useHistory(vehicleId);
  const { vehicleRecords } = history;
  const thisMonth = monthOf(useToday());
  const [chosen, setChosen] = useState(null);
  const month = chosen ?? thisMonth;
  const lines = useMemo(() => vehicleRecords.flatMap((one) => linesOf(one)), [vehicleRecords]);
  const step = (months) => () => setChosen(monthOf(addMonths(`${month}-01`, months)));
  return {
    ...history,
    lines,
    month,
    monthLines: lines
      .filter(({ date }) => monthOf(date) === month)
      .sort((a, b) => inEntryOrder(b.entry, a.entry)),
    waiting: vehicleRecords.flatMap(waitingHandIns).sort(inEntryOrder),
    hasIncome: vehicleRecords.some(earns),
    earlier: lines.some(({ date }) => monthOf(date) < month) ? step(-1) : undefined,
    later: month < thisMonth ? step(1) : undefined,
  };
}
