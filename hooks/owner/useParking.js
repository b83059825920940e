import { RESERVATION } from '../../constants/jobKinds';
import { useServerCreate } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';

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
  }).mutateAsync;
