// Deadlines that reach a person together make one notice, on the server and on the phone.
import { groupBy } from './groupBy.js';

export const SEVERAL = 'reminder.several';

const urgencyOf = ({ params }) => Math.abs(params.days ?? 0);
const orderOf = ({ params, key }) => `${params.plate} ${key}`;
const mostUrgentFirst = (a, b) => urgencyOf(a) - urgencyOf(b) || (orderOf(a) < orderOf(b) ? -1 : 1);

/** `{ type, params, link }` for one or more notices. A single one keeps its own words and link. */
export function asOneNotice(notices) {
  const items = notices.map(({ key, type, params, link }) => ({ key, type, params, link }));
  if (items.length === 1) return items[0];
  return {
    type: SEVERAL,
    params: { count: items.length, items: items.sort(mostUrgentFirst) },
    link: 'notices',
  };
}

/** The notices that this one stands for: those that it lists, or itself. */
export const itemsOf = (notice) => notice.params.items ?? [notice];

/** One notice for each instant, with its `at`, soonest first. */
export function groupedByTime(notices) {
  const groups = groupBy(notices, ({ at }) => at);
  return [...groups.keys()]
    .sort()
    .map((at) => ({ key: `deadlines/${at}`, ...asOneNotice(groups.get(at)), at }));
}
