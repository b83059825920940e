import { distinctMakes } from '../../domain/parts/catalogue.js';
import { useServerList, useServerQuery } from '../useServerQuery';
import { useSettledValue } from '../useSettledValue';
import { useVehicleRecords } from '../useVehicleRecords';

/** `filters` are those of `GET /parts`; a null one is left out of the request. */
export function usePartSearch(text, filters, options) {
  const q = useSettledValue(text.trim()) || undefined;
  return useServerList('/parts', { params: { ...filters, q }, ...options });
}

export const usePart = (id) => useServerQuery(id && `/parts/${id}`);

export const useMyMakes = () =>
  distinctMakes(useVehicleRecords().flatMap(({ vehicle }) => vehicle.make ?? []));
