import { useServerMutation } from '../useServerMutation';
import { useServerList } from '../useServerQuery';

/** As `garage`, my mechanics; as `mechanic`, the garages that I work at. */
export const useMechanics = (as) =>
  useServerList('/mechanics', {
    params: { as },
    refreshOn: ['mechanic.updated', 'review.updated'],
  });

export const useRemoveMechanic = () =>
  useServerMutation(({ id }) => ({ method: 'delete', path: `/mechanics/${id}` }), {
    invalidates: ['/mechanics', '/bookings', '/garages'],
  }).mutateAsync;
