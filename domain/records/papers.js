// How a vehicle's papers stand on a given day. A series is the papers that run together.
import { addDays, addMonths, dateParts, daysBetween } from '../dates.js';
import { may } from './access.js';
import { byEntry, compare, coverOf, gapBetween, NEVER, papersBySeries } from './cover.js';
import { DOCUMENT_TYPES, kindOf, PAPER_PRESETS, shouldExpire } from './paperPresets.js';
import { DEFAULT_LEAD_DAYS } from './reminders.js';

const oldestFirst = (a, b) =>
  compare(a.expiryDate ?? NEVER, b.expiryDate ?? NEVER) || byEntry(a, b);
const papersOf = (periods) => periods.map(({ paper }) => paper);

function stateOf({ stretches, paper, today, leadDays }) {
  if (paper.handedOn) return { state: 'stored', daysLeft: null };
  if (stretches.length === 0) {
    return { state: shouldExpire(paper) ? 'undated' : 'stored', daysLeft: null };
  }
  const stretch = stretches.findLast(({ from }) => from <= today);
  if (!stretch) return { state: 'upcoming', daysLeft: null };
  if (stretch.to === NEVER) return { state: 'current', daysLeft: null };
  const daysLeft = daysBetween(today, stretch.to);
  if (daysLeft < 0) return { state: 'expired', daysLeft };
  return { state: daysLeft <= leadDays ? 'expiring' : 'current', daysLeft };
}

function describeSeries(id, documents, today, leadDays) {
  const papers = documents.sort(oldestFirst);
  const { periods, stretches, undated, replaced } = coverOf(papers);
  const started = periods.filter(({ from }) => from <= today);
  const ahead = periods.filter(({ from }) => from > today).sort((a, b) => compare(a.from, b.from));
  const inForce = started.filter(({ to }) => to >= today).reverse();
  const nearest = started.length > 0 ? started.slice(-1) : ahead.slice(0, 1);
  const dated = papersOf(inForce.length > 0 ? inForce : nearest);
  const found = [...dated, ...[...undated].reverse()];
  const onShow = found.length > 0 ? found : papers.slice(-1);
  const [shown] = onShow;
  const gaps = stretches.slice(1).map((after, index) => gapBetween(stretches[index], after));
  const next = ahead.find(({ paper }) => paper !== shown);
  const standing = new Set([...onShow, ...papersOf(ahead)]);
  return {
    id,
    papers,
    onShow,
    shown,
    latest: periods.at(-1)?.paper ?? shown,
    next: next ? { paper: next.paper, startsOn: next.from } : null,
    earlier: papers.filter((paper) => !standing.has(paper)),
    replaced: papers.filter((paper) => replaced.has(paper)),
    undated: undated.filter((paper) => shouldExpire(paper) && !paper.handedOn),
    gaps,
    openGap: gaps.find(({ to }) => to >= today) ?? null,
    ...stateOf({ stretches, paper: shown, today, leadDays }),
  };
}

/**
 * Each series as it stands today. `state` is `current`, `expiring`, `expired`, `upcoming`, `undated`,
 * or `stored` for a paper that may have no date to give, or is handed on.
 * `daysLeft` counts to the end of unbroken cover.
 * `onShow` are the papers in force, or else the nearest, and then the undated; `shown` is the first.
 */
export function paperSeries(documents, { today, leadDays = DEFAULT_LEAD_DAYS }) {
  const place = ({ shown }) => DOCUMENT_TYPES.indexOf(shown.type);
  return [...papersBySeries(documents)]
    .map(([id, papers]) => describeSeries(id, papers, today, leadDays))
    .sort((a, b) => place(a) - place(b) || oldestFirst(b.shown, a.shown));
}

/** One paper's state: its series' while it is on show, or `undated`, `replaced`, `earlier` or `upcoming`. */
export function stateOfPaper(series, paper) {
  if (series.undated.includes(paper)) return 'undated';
  if (series.onShow.includes(paper)) return series.state;
  if (!series.earlier.includes(paper)) return 'upcoming';
  return series.replaced.includes(paper) ? 'replaced' : 'earlier';
}

export const needsRenewal = ({ state }) => state === 'expired' || state === 'expiring';
export const isInForce = ({ state }) => state === 'current' || state === 'expiring';

/** The mainland has had no road licence since 2017, and a driving licence belongs to no vehicle. */
function usualPapers({ plate, use }) {
  const presets = [
    'inspection_sticker',
    'registration_card',
    ...(use === 'commercial' ? ['latra_licence'] : []),
    ...(/^Z\d{3}[A-Z]{2}$/.test(plate) ? ['zanzibar_road_licence'] : []),
  ];
  return [
    { type: 'insurance', preset: null },
    ...presets.map((preset) => ({ type: PAPER_PRESETS[preset].type, preset })),
  ];
}

/** The usual papers, as `{ type, preset }`, of which the record has none. */
export function missingPapers({ vehicle, documents }) {
  const held = new Set(documents.map(kindOf));
  return usualPapers(vehicle).filter((paper) => !held.has(kindOf(paper)));
}

const URGENCY = ['expired', 'upcoming', 'expiring', 'gap', 'undated', 'missing', 'current'];

/** What is wrong with a series: its state, `gap` or `undated`. With nothing wrong, `current`. */
export function concernOf({ state, openGap, undated }) {
  if (state !== 'current' && state !== 'stored') return state;
  if (openGap) return 'gap';
  return undated.length > 0 ? 'undated' : 'current';
}

const byUrgency = (a, b) =>
  URGENCY.indexOf(a.concern) - URGENCY.indexOf(b.concern) || (a.daysLeft ?? 0) - (b.daysLeft ?? 0);

/** A vehicle's papers at a glance: `alerts` are the series that need a look, most urgent first. */
export function paperStanding(vehicleRecord, { today, leadDays }) {
  const series = paperSeries(vehicleRecord.documents, { today, leadDays });
  // A driver is not sent personal papers, so cannot know what is missing.
  const missing = may(vehicleRecord.access, 'keep') ? missingPapers(vehicleRecord) : [];
  const alerts = series
    .map((one) => ({ ...one, concern: concernOf(one) }))
    .filter(({ concern }) => concern !== 'current')
    .sort(byUrgency);
  const { concern = missing.length > 0 ? 'missing' : 'current', daysLeft = null } = alerts[0] ?? {};
  return { ...vehicleRecord, series, missing, alerts, concern, daysLeft };
}

export const mostUrgentFirst = (standings) =>
  [...standings].sort((a, b) => byUrgency(a, b) || compare(a.vehicle.plate, b.vehicle.plate));

/** A paper's own file, then its further pages. */
export function filesOf({ documentPages }, document) {
  const further = documentPages
    .filter(({ documentId }) => documentId === document.id)
    .sort((a, b) => a.position - b.position || compare(a.id, b.id));
  return document.fileUrl ? [document, ...further] : further;
}

function lastDayOf(issueDate, months) {
  const anniversary = addMonths(issueDate, months);
  const wasClamped = dateParts(anniversary).day !== dateParts(issueDate).day;
  return wasClamped ? anniversary : addDays(anniversary, -1);
}

/** `[{ months, date }]`, the usual validity first. A year from 16 January ends on 15 January. */
export function suggestedExpiries({ type, preset, issueDate }) {
  const usual = type === 'insurance' ? [12, 6, 3, 1] : [PAPER_PRESETS[preset]?.months];
  if (!issueDate || !usual[0]) return [];
  return usual.map((months) => ({ months, date: lastDayOf(issueDate, months) }));
}
