import { useTranslation } from 'react-i18next';
import { dateParts } from '../../domain/dates.js';
import { passes } from '../../domain/fleet/filters.js';
import { monthName } from '../../domain/formatDate.js';
import { reminderName } from '../../domain/records/reminderWords.js';
import { useFormat } from '../useFormat';
import { useToday } from '../useToday';
import { STATE_TONES, usePaperWords } from './usePaperWords';

const TONES = { ...STATE_TONES, current: undefined, undated: 'neutral', overdue: 'bad' };

/** How a fleet is worded, the same on Home, in the table and on paper. */
export function useFleetWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const papers = usePaperWords();
  const today = useToday();
  const yearless = (text) => text.replace(` ${today.slice(0, 4)}`, '');

  /** The name of a filter or a group of rows: a word, or a month given as `YYYY-MM`. */
  function group(value) {
    if (!/^\d/.test(value)) return t(`fleet.group.${value}`);
    const { year, month } = dateParts(`${value}-01`);
    return yearless(`${monthName(month, format.language)} ${year}`);
  }

  function name({ column, paper, reminder }) {
    if (column !== 'other') return t(`fleet.column.${column}`);
    return reminder ? reminderName(reminder, t) : papers.shortName(paper);
  }

  function cell({ state, date, daysLeft }, { withYear } = {}) {
    const day = withYear ? format.date(date) : yearless(format.date(date));
    const key = state === 'expiring' && daysLeft === 0 ? 'today' : state;
    return { label: t(`fleet.cell.${key}`, { day, count: daysLeft ?? 0 }), tone: TONES[state] };
  }

  function summary(rows) {
    const month = today.slice(0, 7);
    const parts = Object.entries({ expired: 'expired', due: month, missing: 'missing' })
      .map(([key, filter]) => [key, rows.filter((row) => passes(row, filter)).length])
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(`fleet.summary.${key}`, { count, month: group(month) }));
    return parts.join(' · ');
  }

  return { group, name, cell, summary };
}
