import { useQuery } from '@tanstack/react-query';
import { valueKey } from '../store/accountKeys.js';
import { queryClient } from '../store/queryClient';
import { useAccountId } from '../store/session';
import { ApiError } from '../utils/ApiError.js';
import { storage } from '../utils/storage';

/**
 * `[value, setValue, isLoaded]`: a small JSON value kept on this device for this account until it
 * signs out. `setValue` takes a value or an updater, and rejects with `storage_full`.
 */
export function useAccountValue(name, initialValue = null) {
  const accountId = useAccountId();
  const key = valueKey(accountId, name);
  const query = { queryKey: [key], queryFn: () => storage.get(key), staleTime: Infinity };
  const { data, isFetched } = useQuery({ ...query, enabled: Boolean(accountId) });

  async function setValue(next) {
    if (queryClient.getQueryData([key]) === undefined) await queryClient.ensureQueryData(query);
    const previous = queryClient.getQueryData([key]);
    const value = (typeof next === 'function' ? next(previous ?? initialValue) : next) ?? null;
    queryClient.setQueryData([key], value);
    try {
      await storage.set(key, value);
    } catch {
      queryClient.setQueryData([key], previous);
      throw new ApiError({ reason: 'storage_full' });
    }
  }

  return [data ?? initialValue, setValue, isFetched];
}
