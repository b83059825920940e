// Where the paper on the form falls among a vehicle's others, and what to ask its owner about them.
import { coverOf, gapBetween, papersBySeries, seriesIdOf } from './cover.js';
import { isOneAtATime, kindOf } from './paperPresets.js';
import { paperSeries } from './papers.js';

const bare = (number) => number?.toUpperCase().replace(/[^A-Z0-9]/g, '');
export const isSameNumber = (a, b) => Boolean(bare(a.number)) && bare(a.number) === bare(b.number);

const seriesWith = (others, paper) =>
  [...papersBySeries([...others, paper]).values()].find((papers) => papers.includes(paper));

/**
 * The paper that this one may renew, for a kind of which a vehicle can hold several: the one that
 * it is already linked to, else one with the same number, else the first to expire.
 */
function findRenewable(others, paper, today) {
  if (isOneAtATime(paper)) return null;
  const fellows = seriesWith(others, paper).filter((other) => other !== paper);
  // The first paper of a series renews none.
  if (fellows.length > 0) return paper.seriesId ? fellows[0] : null;
  const end = (other) => (isSameNumber(other, paper) ? '' : (other.expiryDate ?? '9999'));
  return paperSeries(others, { today })
    .map(({ latest }) => latest)
    .filter((latest) => kindOf(latest) === kindOf(paper))
    .reduce((first, latest) => (first && end(first) <= end(latest) ? first : latest), null);
}

/**
 * The paper that this one may replace. Only one that ends later matters, as it would still give
 * cover.
 */
function findReplaceable(fellows, { replacesId, expiryDate }, today) {
  const named = fellows.find(({ id }) => id === replacesId);
  if (named || !expiryDate || expiryDate < today) return named ?? null;
  const outlasts = ({ from, to }) => from <= expiryDate && to > expiryDate;
  return coverOf(fellows).periods.find(outlasts)?.paper ?? null;
}

/**
 * For `paper` as typed, and the owner's answers `renews` and `replaces`:
 * - `renewable` and `replaceable`: the papers to ask those questions about, or null.
 * - `links`: the fields that store the answers. `replaced`: the papers that then end early.
 * - `gap`: the uncovered days just before it. `startsOn`: its first day, if anything tells.
 */
export function placePaper(documents, paper, { renews, replaces, today }) {
  const others = documents.filter(({ id }) => id !== paper.id);
  const renewable = findRenewable(others, paper, today);
  const chosen = renews && renewable ? seriesIdOf(renewable) : null;
  const seriesId = isOneAtATime(paper) ? (paper.seriesId ?? null) : chosen;
  const linked = { ...paper, seriesId };
  const fellows = seriesWith(others, linked).filter((other) => other !== linked);
  const replaceable = findReplaceable(fellows, paper, today);
  const { id: replacesId = null, expiryDate = null } = (replaces && replaceable) || {};
  const links = { seriesId, replacesId, replacedExpiryDate: expiryDate };

  // A gap is worth pointing out before the expiry date is typed.
  const saved = { ...paper, ...links, expiryDate: paper.expiryDate ?? paper.issueDate };
  const { periods, stretches, replaced } = coverOf([...fellows, saved]);
  const startsOn = periods.find((period) => period.paper === saved)?.from || null;
  const index = stretches.findIndex(({ from }) => from === startsOn);
  return {
    renewable,
    replaceable,
    links,
    replaced: links.replacesId ? fellows.filter((other) => replaced.has(other)) : [],
    startsOn,
    gap: index > 0 ? gapBetween(stretches[index - 1], stretches[index]) : null,
  };
}
