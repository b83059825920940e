// Copies of jobs follow their user's own actions, in case the network goes before the next fetch.
import { hashKey } from '@tanstack/react-query';
import * as jobKinds from '../constants/jobKinds';
import { deviceMillis } from './clock';
import { asFirstPage, isList } from './createKeptAnswers.js';
import { jobIn, listWith } from './followJob.js';
import { keepAnswer, keptKeysUnder, readKeptAnswer } from './keptAnswers';
import { queryClient } from './queryClient';
import { currentAccountId } from './session';

const PATHS = Object.values(jobKinds).map(({ path }) => path);
const kindPathOf = (url) => PATHS.find((path) => url === path || url.startsWith(`${path}/`));

/** Each copy of this job and of its kind's lists, in memory or stored, as `{ queryKey, state }`. */
async function copiesOf(path, id, accountId) {
  const isCopy = (key) => (isList(key) ? key[0] === path : key[0] === `${path}/${id}`);
  const copies = new Map();
  for (const queryKey of (await keptKeysUnder(path, accountId)).filter(isCopy)) {
    const state = await readKeptAnswer(queryKey);
    if (state) copies.set(hashKey(queryKey), { queryKey, state, isKept: true });
  }
  for (const { queryKey, queryHash, state } of queryClient.getQueryCache().getAll()) {
    if (!isCopy(queryKey) || queryKey[3] !== accountId || !state.data) continue;
    copies.set(queryHash, { ...copies.get(queryHash), queryKey, state });
  }
  return [...copies.values()];
}

/** The newest copy of the job that `GET /<kind>/<id>` would give, wherever it was seen. */
async function newestCopy(path, id, accountId) {
  return (await copiesOf(path, id, accountId))
    .map(({ queryKey, state: { data, dataUpdatedAt } }) => ({
      data: isList(queryKey) ? jobIn(data, id) : data,
      dataUpdatedAt,
    }))
    .filter(({ data }) => data)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}

/** What stands in for a query's answer: its kept one or, for a job, its newest copy. */
export function readStandIn(queryKey) {
  const [url, , , accountId] = queryKey;
  const path = kindPathOf(url);
  if (!path || isList(queryKey)) return readKeptAnswer(queryKey);
  return newestCopy(path, url.slice(path.length + 1), accountId);
}

async function follow(path, job, accountId) {
  const copies = await copiesOf(path, job.id, accountId);
  const myOpen = [path, { as: 'owner', state: 'open' }, 'pages', accountId];
  const isMissing = !copies.some(({ queryKey }) => hashKey(queryKey) === hashKey(myOpen));
  if (isMissing && job.parties.includes('owner') && !job.endedAt) {
    const data = asFirstPage({ items: [], nextCursor: null });
    copies.push({ queryKey: myOpen, state: { data, dataUpdatedAt: deviceMillis() }, isKept: true });
  }
  for (const { queryKey, state, isKept } of copies) {
    // The rest of a list is as old as it was.
    const next = isList(queryKey)
      ? { data: listWith(state.data, queryKey[1], job), dataUpdatedAt: state.dataUpdatedAt }
      : { data: job, dataUpdatedAt: deviceMillis() };
    if (queryClient.getQueryState(queryKey)) {
      queryClient.setQueryData(queryKey, next.data, { updatedAt: next.dataUpdatedAt });
    }
    if (isKept) await keepAnswer({ queryKey, state: next });
  }
}

/** Given the answer to any write. Only jobs and their payments are followed. */
export async function followWrite(url, data) {
  const accountId = currentAccountId();
  if (!accountId) return;
  if (kindPathOf(url) && data?.parties) return follow(kindPathOf(url), data, accountId);
  const path = url.startsWith('/payments') && kindPathOf(`/${data.subjectType}s`);
  const paid = path && (await newestCopy(path, data.subjectId, accountId));
  if (paid) await follow(path, { ...paid.data, payment: data }, accountId);
}
