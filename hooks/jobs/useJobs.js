// A `kind` is one of constants/jobKinds.js.
import { byEditing } from '../../utils/corrections.js';
import { useServerMutation } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';

const liveFor = ({ event }) => ({ refreshOn: [event, 'payment.recorded'] });

/** `params` are `as`, `state` and the kind's own filters. */
export const useJobList = (kind, params, options) =>
  useServerList(kind.path, { ...liveFor(kind), params, ...options });

export const useJob = (kind, id, options) =>
  useServerQuery(id && `${kind.path}/${id}`, { ...liveFor(kind), keepOffline: true, ...options });

/** Gives `move(id, { status, … })`, which resolves to the job. A kind's `alsoChanges` paths are refetched too. */
export function useMoveJob({ path, alsoChanges = [] }) {
  const { mutateAsync } = useServerMutation(
    ({ id, body }) => ({ method: 'patch', path: `${path}/${id}`, body }),
    { invalidates: [path, ...alsoChanges] },
  );
  return (id, body) => mutateAsync({ id, body });
}

/** Gives `record({ subjectType, subjectId, method })`. */
export const useRecordPayment = ({ path }) =>
  useServerMutation((body) => ({ path: '/payments', body }), {
    invalidates: [path],
    correct: () => byEditing(),
  }).mutateAsync;
