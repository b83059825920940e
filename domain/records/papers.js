// How a vehicle's papers stand on a given day. A series is one paper and its renewals.
import { addDays, addMonths, dateParts, daysBetween } from '../dates.js';
import { PAPER_PRESETS } from './paperPresets.js';
import { DEFAULT_LEAD_DAYS, seriesOf } from './reminders.js';

const NEVER = '9999-12-31';
const ONE_PER_VEHICLE = ['insurance', 'inspection', 'registration'];
const TYPE_ORDER = [...ONE_PER_VEHICLE, 'licence', 'other'];

const compare = (a, b) => (a < b ? -1 : Number(a > b));
const endOf = ({ expiryDate }) => expiryDate ?? NEVER;
const oldestFirst = (a, b) =>
  compare(endOf(a), endOf(b)) || compare(a.createdAt, b.createdAt) || compare(a.id, b.id);

export const isOnePerVehicle = ({ type }) => ONE_PER_VEHICLE.includes(type);

/** Papers of one kind can renew each other: third party cover can follow comprehensive. */
export const kindOf = ({ type, preset, title }) =>
  isOnePerVehicle({ type }) ? type : (preset ?? `${type}/${title?.trim().toLowerCase() ?? ''}`);

/** A renewal with no issue date is taken to start when the paper before it ends. */
function startOf(paper, papers) {
  if (paper.issueDate) return paper.issueDate;
  const before = papers.findLast((other) => endOf(other) < endOf(paper));
  return before ? addDays(before.expiryDate, 1) : '';
}

/** The unbroken stretches of days that the papers cover, in order. */
function coverOf(periods) {
  const stretches = [];
  for (const { from, to } of [...periods].sort((a, b) => compare(a.from, b.from))) {
    const last = stretches.at(-1);
    const joins = last && (from <= last.to || daysBetween(last.to, from) === 1);
    if (!joins) stretches.push({ from, to });
    else if (to > last.to) last.to = to;
  }
  return stretches;
}

function stateOf({ stretch, shown, today, leadDays }) {
  if (!stretch && endOf(shown) >= today) return { state: 'upcoming', daysLeft: null };
  const end = stretch?.to ?? shown.expiryDate;
  const daysLeft = end === NEVER ? null : daysBetween(today, end);
  if (!stretch) return { state: 'expired', daysLeft };
  return { state: daysLeft !== null && daysLeft <= leadDays ? 'expiring' : 'current', daysLeft };
}

function describeSeries(id, documents, today, leadDays) {
  const papers = documents.sort(oldestFirst);
  const periods = papers.map((paper) => ({
    paper,
    from: startOf(paper, papers),
    to: endOf(paper),
  }));
  const started = periods.filter(({ from }) => from <= today);
  const ahead = periods.filter(({ from }) => from > today).sort((a, b) => compare(a.from, b.from));
  const shown = (started.at(-1) ?? ahead[0]).paper;
  const cover = coverOf(periods);
  const stretch = cover.find(({ from, to }) => from <= today && today <= to);
  const gaps = cover
    .slice(1)
    .map(({ from }, index) => ({ from: addDays(cover[index].to, 1), to: addDays(from, -1) }));
  const next = ahead.find(({ paper }) => paper !== shown);
  return {
    id,
    papers,
    shown,
    latest: papers.at(-1),
    next: next ? { paper: next.paper, startsOn: next.from } : null,
    earlier: started.slice(0, -1).map(({ paper }) => paper),
    gaps,
    openGap: gaps.find(({ to }) => to >= today) ?? null,
    ...stateOf({ stretch, shown, today, leadDays }),
  };
}

/**
 * Each series with the paper to show today. `state` is `current`, `expiring`, `expired` or `upcoming`,
 * and `daysLeft` counts to the end of unbroken cover, so an early renewal settles both.
 */
export function paperSeries(documents, { today, leadDays = DEFAULT_LEAD_DAYS }) {
  const groups = new Map();
  for (const document of documents) {
    const id = seriesOf(document);
    if (!groups.has(id)) groups.set(id, []);
    groups.get(id).push(document);
  }
  const place = ({ shown }) => TYPE_ORDER.indexOf(shown.type);
  return [...groups]
    .map(([id, papers]) => describeSeries(id, papers, today, leadDays))
    .sort((a, b) => place(a) - place(b) || oldestFirst(b.shown, a.shown));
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

const URGENCY = ['expired', 'upcoming', 'expiring', 'gap', 'missing', 'current'];

/** What is wrong with a series, if anything: its state, or `gap`. */
export const concernOf = ({ state, openGap }) => (state === 'current' && openGap ? 'gap' : state);

const byUrgency = (a, b) =>
  URGENCY.indexOf(a.concern) - URGENCY.indexOf(b.concern) || (a.daysLeft ?? 0) - (b.daysLeft ?? 0);

/** A vehicle's papers at a glance: `alerts` are the series that need a look, most urgent first. */
export function paperStanding(vehicleRecord, { today, leadDays, isOwner = true }) {
  const series = paperSeries(vehicleRecord.documents, { today, leadDays });
  // A driver is not sent personal papers, so cannot know what is missing.
  const missing = isOwner ? missingPapers(vehicleRecord) : [];
  const alerts = series
    .map((one) => ({ ...one, concern: concernOf(one) }))
    .filter(({ concern }) => concern !== 'current')
    .sort(byUrgency);
  const { concern = missing.length > 0 ? 'missing' : 'current', daysLeft = null } = alerts[0] ?? {};
  return { ...vehicleRecord, isOwner, series, missing, alerts, concern, daysLeft };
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
