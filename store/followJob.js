// How a kept answer follows a job that its user has just changed. Pure, for store/keptJobs.js.
import { awaitsPayment } from '../domain/providers/payments.js';

const IS_IN_STATE = {
  open: (job) => !job.endedAt,
  ended: (job) => Boolean(job.endedAt),
  unpaid: awaitsPayment,
};

function isListedUnder({ as, state }, job) {
  const party = as === job.provider?.role ? 'provider' : as;
  return (!as || job.parties.includes(party)) && (!state || IS_IN_STATE[state](job));
}

export const jobIn = ({ pages }, id) =>
  pages.flatMap(({ items }) => items).find((item) => item.id === id);

/** A list's pages with this job added, replaced or gone. Only the server adds to a filtered list. */
export function listWith(data, { as, state, limit, ...filters }, job) {
  const belongs = isListedUnder({ as, state }, job);
  const isNew = belongs && !jobIn(data, job.id) && Object.keys(filters).length === 0;
  const pages = data.pages.map((page, index) => {
    const items = page.items.flatMap((item) => (item.id !== job.id ? item : belongs ? job : []));
    return { ...page, items: isNew && index === 0 ? [job, ...items] : items };
  });
  return { ...data, pages };
}
