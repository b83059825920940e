import { useServerList, useServerQuery } from '../useServerQuery';
import { useSettledValue } from '../useSettledValue';

export function useGarageSearch(position, { service, text }) {
  const q = useSettledValue(text.trim()) || undefined;
  const params = { ...position, service: service ?? undefined, q };
  return useServerList('/garages', { params, enabled: Boolean(position) });
}

/** A garage's profile, schedule and services. */
export const useGarage = (id, options) =>
  useServerQuery(`/garages/${id}`, { refreshOn: ['garage.updated'], ...options });
