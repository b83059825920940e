import { RESERVATIONS } from '../../constants/reservations';
import { useJob, useJobList } from '../jobs/useJobs';
import { useServerCreate } from '../useServerMutation';
import { keepInList, useServerList, useServerQuery } from '../useServerQuery';

const MY_OPEN = { as: 'owner', state: 'open' };

export const useYardSearch = (position, window) =>
  useServerList('/yards', {
    params: { ...position, ...window },
    enabled: Boolean(position),
    keepPrevious: true,
    refreshOn: [RESERVATIONS.event],
  });

/** A yard with its free spaces and price for `window`, or for the usual stay if that is null. */
export const useYard = (id, window) =>
  useServerQuery(`/yards/${id}`, { params: window ?? {}, keepPrevious: true });

export const useReserve = () =>
  useServerCreate(RESERVATIONS.path, {
    invalidates: [RESERVATIONS.path, '/yards'],
    onSuccess: (made) => keepInList(RESERVATIONS.path, MY_OPEN, made).catch(console.warn),
  }).mutateAsync;

/** Open reservations are kept on the device as one list, which stands in until the server answers. */
export function useMyReservation(id) {
  const query = useJob(RESERVATIONS, id);
  const { items } = useJobList(RESERVATIONS, MY_OPEN, { keepOffline: true });
  const kept = items.find((item) => item.id === id);
  if (query.data || !kept) return query;
  return { ...query, data: kept };
}
