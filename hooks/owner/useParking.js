import { RESERVATION } from '../../constants/jobKinds';
import { useJob, useJobList } from '../jobs/useJobs';
import { useServerCreate } from '../useServerMutation';
import { keepInList, useServerList, useServerQuery } from '../useServerQuery';

const MY_OPEN = { as: 'owner', state: 'open' };

export const useYardSearch = (position, window) =>
  useServerList('/yards', {
    params: { ...position, ...window },
    enabled: Boolean(position),
    keepPrevious: true,
    refreshOn: [RESERVATION.event],
  });

/** A yard with its free spaces and price for `window`, or for the usual stay if that is null. */
export const useYard = (id, window) =>
  useServerQuery(`/yards/${id}`, { params: window ?? {}, keepPrevious: true });

export const useReserve = () =>
  useServerCreate(RESERVATION.path, {
    invalidates: [RESERVATION.path, '/yards'],
    besides: ['hourlyRateTzs'],
    onSuccess: (made) => keepInList(RESERVATION.path, MY_OPEN, made).catch(console.warn),
  }).mutateAsync;

/** Open reservations are kept on the device as one list, which stands in until the server answers. */
export function useMyReservation(id) {
  const query = useJob(RESERVATION, id);
  const { items } = useJobList(RESERVATION, MY_OPEN, { keepOffline: true });
  const kept = items.find((item) => item.id === id);
  if (query.data || !kept) return query;
  return { ...query, data: kept };
}
