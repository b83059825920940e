import { useAccountId } from '../../store/session';
import { useServerMutation } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';

/** The query, with `mine`, who manage for me, and `fleets`, the owners for whom I manage. */
export function useManagers() {
  const accountId = useAccountId();
  const query = useServerQuery('/managers', { refreshOn: ['manager.updated'] });
  const all = query.data?.items ?? [];
  return {
    ...query,
    mine: all.filter(({ ownerId }) => ownerId === accountId),
    fleets: all.filter(({ userId }) => userId === accountId),
  };
}

export const useEndManaging = () =>
  useServerMutation(
    ({ ownerId, userId }) => ({ method: 'delete', path: `/managers/${ownerId}/${userId}` }),
    { invalidates: ['/managers'] },
  ).mutateAsync;

export const useRecentChanges = () =>
  useServerList('/me/changes', { refreshOn: ['record.changed'] });
