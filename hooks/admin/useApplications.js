import { useServerMutation } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';
import { useSettledValue } from '../useSettledValue';

const PATH = '/admin/providers';

export function useApplications(verification, text) {
  const params = { verification, q: useSettledValue(text.trim()) || undefined };
  return useServerList(PATH, { params, refreshOn: ['provider.updated'] });
}

// Not live: a licence must not change unnoticed under the admin's finger.
export const useApplication = (id) => useServerQuery(`${PATH}/${id}`);

/** `decide('approve')`, or `decide('reject', reason)`. */
export function useDecide({ id, revision }) {
  const toRequest = ({ action, reason }) => ({
    path: `${PATH}/${id}/${action}`,
    body: { revision, reason },
  });
  const { mutateAsync } = useServerMutation(toRequest, { invalidates: [PATH] });
  return (action, reason) => mutateAsync({ action, reason });
}
