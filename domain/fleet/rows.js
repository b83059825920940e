// A vehicle as a row of the fleet's table: its driver, and a cell for each deadline.
import { addDays, daysBetween } from '../dates.js';
import { driverOn, licenceAsPaper } from '../drivers/assignments.js';
import { normalisePlate } from '../plate.js';
import { compare } from '../records/cover.js';
import { neverExpires } from '../records/paperPresets.js';
import { concernOf, paperSeries } from '../records/papers.js';
import { isOpen } from '../records/reminders.js';
import { searchWords } from '../searchWords.js';

export const DEADLINE_COLUMNS = ['insurance', 'latra', 'inspection', 'licence', 'service', 'other'];

function columnOf({ type, preset }) {
  if (type === 'insurance' || type === 'inspection') return type;
  return preset === 'latra_licence' ? 'latra' : 'other';
}

function seriesCell(series, today) {
  const { id, shown, latest, undated, daysLeft } = series;
  const state = concernOf(series);
  const date = daysLeft === null ? null : addDays(today, daysLeft);
  const paper = { undated: undated.at(-1), upcoming: shown }[state] ?? latest;
  // A renewal that starts after a gap is there already, and must not be entered twice.
  const isRenewable = date !== null && state !== 'undated' && !series.openGap;
  return { id, column: columnOf(shown), state, date, daysLeft, paper, isRenewable };
}

function reminderCell(reminder, today) {
  const { id, source, dueDate, leadDays } = reminder;
  const daysLeft = daysBetween(today, dueDate);
  const ahead = daysLeft <= leadDays ? 'expiring' : 'current';
  const column = source === 'service' ? 'service' : 'other';
  return { id, column, state: daysLeft < 0 ? 'overdue' : ahead, date: dueDate, daysLeft, reminder };
}

function licenceCell(driver, viewer) {
  const [series] = paperSeries([licenceAsPaper(driver)], viewer);
  return { ...seriesCell(series, viewer.today), id: driver.id, column: 'licence' };
}

const missingCell = (paper) => ({
  id: paper.preset ?? paper.type,
  column: columnOf(paper),
  state: 'missing',
  date: null,
  paper,
});

/** The month in which a cell needs doing, as `YYYY-MM`. Late work is this month's. */
function monthOf({ state, date }, today) {
  if (!date || state === 'expired') return null;
  return (date < today ? today : date).slice(0, 7);
}

/** Where a row is listed: `expired`, `upcoming`, the month of its first deadline, or `undated`. */
function placeOf(cells) {
  const [first] = cells.filter(({ date }) => date).sort((a, b) => compare(a.date, b.date));
  const uncovered = ['expired', 'upcoming'].find((one) => cells.some(({ state }) => state === one));
  const group = uncovered ?? first?.month ?? 'undated';
  const rank = { expired: 0, upcoming: 1, undated: 3 }[group] ?? 2;
  return { group, order: `${rank} ${first?.date}` };
}

/** `standing` is the vehicle's `paperStanding`, and `reminders` are its own. */
export function fleetRow(standing, reminders, viewer) {
  const { vehicle, series, missing } = standing;
  const { today } = viewer;
  const driver = driverOn(standing, today);
  const cells = [
    ...series
      .map((one) => seriesCell(one, today))
      .filter(({ state, date }) => date || state !== 'current'),
    ...missing.filter((paper) => !neverExpires(paper)).map(missingCell),
    ...(driver ? [licenceCell(driver, viewer)] : []),
    ...reminders
      .filter((one) => isOpen(one) && one.source !== 'document' && one.source !== 'licence')
      .map((one) => reminderCell(one, today)),
  ].map((cell) => ({ ...cell, month: monthOf(cell, today) }));
  const { group, order } = placeOf(cells);
  return { id: vehicle.id, vehicle, driver, cells, group, order: `${order} ${vehicle.plate}` };
}

export const byUrgency = (a, b) => compare(a.order, b.order);

/** Whether each typed word is in the plate, make, model or driver's name. A plate may be spaced. */
export function matchesSearch({ vehicle: { plate, make, model }, driver }, typed) {
  const words = searchWords(typed);
  if (words.length === 0) return true;
  const wantedPlate = normalisePlate(typed);
  if (wantedPlate && plate.includes(wantedPlate)) return true;
  const names = searchWords([make, model, driver?.name].join(' '));
  const isInPlate = (word) => word.length > 2 && plate.includes(word.toUpperCase());
  return words.every((word) => isInPlate(word) || names.some((name) => name.startsWith(word)));
}
