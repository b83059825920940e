// Which days a vehicle's papers cover. A paper's state, Show papers and reminders all follow from this.
import { addDays, daysBetween } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { dateInTanzania } from '../time.js';
import { isOneAtATime, kindOf, neverExpires } from './paperPresets.js';

/** The last day of a paper that never expires. An unknown first day is `''`, which sorts first. */
export const NEVER = '9999-12-31';

export const compare = (a, b) => (a < b ? -1 : Number(a > b));
export const byEntry = (a, b) => compare(a.createdAt, b.createdAt) || compare(a.id, b.id);
export const seriesIdOf = (paper) => paper.seriesId ?? paper.id;

/** A renewal that says nothing of its own kind has the preset of the paper that it renews. */
function presetOf({ type, preset, title, seriesId }, byId) {
  const first = byId.get(seriesId);
  const isLikeFirst = first?.type === type && (!title || title === first.title);
  return preset ?? (isLikeFirst ? first.preset : null);
}

/**
 * The papers that run together, by the id of their series: all those of a kind of which a vehicle
 * has one at a time, and otherwise a paper and its renewals. No series mixes two types or presets.
 */
export function papersBySeries(documents) {
  const byId = new Map(documents.map((paper) => [paper.id, paper]));
  return groupBy(documents, (paper) => {
    const kind = { type: paper.type, preset: presetOf(paper, byId) };
    return isOneAtATime(kind) ? kindOf(kind) : `${kindOf(kind)}/${seriesIdOf(paper)}`;
  });
}

/** Whether a dated paper has since taken the place of this undated one. Last year's, filed late, has not. */
function isOvertaken(undated, dated) {
  const enteredOn = undated.createdAt && dateInTanzania(undated.createdAt);
  return dated.some((paper) =>
    undated.issueDate && paper.issueDate
      ? paper.issueDate >= undated.issueDate
      : paper.createdAt > undated.createdAt && paper.expiryDate >= enteredOn,
  );
}

/** The last day of each replaced paper: the day before its replacement starts, or `''` for none. */
function earlyEnds(papers, byId, byExpiry) {
  const ends = new Map();
  for (const paper of papers) {
    const named = byId.get(paper.replacesId);
    if (!paper.replacesId || named === paper) continue;
    const expiry = named ? named.expiryDate : paper.replacedExpiryDate;
    const end = paper.issueDate ? addDays(paper.issueDate, -1) : '';
    // Papers with one expiry date are one policy, such as a cover note and its sticker, and end
    // together.
    const isOtherPolicy = expiry && expiry !== paper.expiryDate;
    const fellows = ((isOtherPolicy && byExpiry.get(expiry)) || []).filter(
      ({ issueDate }) => !(issueDate && end && issueDate > end),
    );
    for (const old of named ? [named, ...fellows] : fellows) {
      if (end < (ends.get(old) ?? old.expiryDate ?? NEVER)) ends.set(old, end);
    }
  }
  // Two phones can each say that their paper replaces the other's.
  return ends.size < papers.length ? ends : new Map();
}

/** With no issue date, a paper starts with another of its policy, or else when the one before it ends. */
function withStarts(ends, byId, byExpiry) {
  const issued = new Map();
  for (const [expiryDate, policy] of byExpiry) {
    issued.set(expiryDate, policy.flatMap(({ issueDate }) => issueDate ?? []).sort()[0]);
  }
  const periods = [];
  let endBefore = null;
  for (const { paper, to } of ends) {
    const last = periods.at(-1);
    if (last && last.to < to) endBefore = last.to;
    const from =
      paper.issueDate ??
      issued.get(paper.expiryDate) ??
      byId.get(paper.replacesId)?.issueDate ??
      (endBefore && to !== NEVER ? addDays(endBefore, 1) : '');
    if (to && from <= to) periods.push({ paper, from, to });
  }
  return periods;
}

function stretchesOf(periods) {
  const stretches = [];
  for (const { paper, from, to } of [...periods].sort((a, b) => compare(a.from, b.from))) {
    const last = stretches.at(-1);
    const joins = last && (from <= last.to || daysBetween(last.to, from) === 1);
    if (!joins) stretches.push({ from, to, paper });
    else if ((compare(to, last.to) || byEntry(last.paper, paper)) > 0) {
      Object.assign(last, { to, paper });
    }
  }
  return stretches;
}

export const gapBetween = (before, after) => ({
  from: addDays(before.to, 1),
  to: addDays(after.from, -1),
});

/**
 * The cover that the papers of one series give.
 * - `periods`: `{ paper, from, to }` for each paper that covers a day, by their last day.
 * - `stretches`: `{ from, to, paper }` for each run of unbroken cover, in order. Its `paper` ends it:
 *   of several, the first entered, so that adding a sticker does not move the reminder.
 * - `undated`: the papers that still wait for an expiry date, and cover nothing.
 * - `replaced`: a Map whose keys are the papers that the owner has ended early.
 */
export function coverOf(papers) {
  const dated = papers.filter(({ expiryDate }) => expiryDate);
  const byId = new Map(papers.map((paper) => [paper.id, paper]));
  const byExpiry = groupBy(dated, ({ expiryDate }) => expiryDate);
  const replaced = earlyEnds(papers, byId, byExpiry);
  const open = papers.filter((paper) => !paper.expiryDate && !isOvertaken(paper, dated));
  const ends = [...dated, ...open.filter(neverExpires)]
    .map((paper) => ({ paper, to: replaced.get(paper) ?? paper.expiryDate ?? NEVER }))
    .sort((a, b) => compare(a.to, b.to) || byEntry(a.paper, b.paper));
  const periods = withStarts(ends, byId, byExpiry);
  const undated = open.filter((paper) => !neverExpires(paper) && !replaced.has(paper));
  return { periods, stretches: stretchesOf(periods), undated: undated.sort(byEntry), replaced };
}
