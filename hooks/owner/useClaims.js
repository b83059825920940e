import { useQuery } from '@tanstack/react-query';
import { requireConnection } from '../../store/connection';
import { useAccountId } from '../../store/session';
import { currentRecords } from '../../store/vehicleRecords';
import { api } from '../../utils/api';
import { useServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

/** Resolves once this device has the new record, so that it can be shown. */
function useKeeping(toRequest) {
  const { mutateAsync } = useServerMutation(toRequest, { invalidates: ['/notices'] });
  return async (values) => {
    const kept = await mutateAsync(values);
    await currentRecords().sync();
    return kept;
  };
}

export function useLinkClaim(token) {
  const accountId = useAccountId();
  const query = useQuery({
    queryKey: ['/job-claims/preview', { token }, 'one', accountId],
    async queryFn({ signal }) {
      requireConnection();
      return (await api.post('/job-claims/preview', { token }, { signal })).data;
    },
  });
  return { query, keep: useKeeping(() => ({ path: '/job-claims', body: { token } })) };
}

export function useRecordOffer(id) {
  const path = `/record-offers/${id}`;
  const options = { invalidates: ['/notices'] };
  const { mutateAsync } = useServerMutation(() => ({ method: 'delete', path }), options);
  return {
    query: useServerQuery(path),
    keep: useKeeping((body = {}) => ({ path: `${path}/accept`, body })),
    decline: () => mutateAsync().catch((error) => error.status === 404 || Promise.reject(error)),
  };
}
