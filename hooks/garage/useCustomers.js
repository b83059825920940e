import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { matchesCustomer } from '../../domain/customers.js';
import { forgetAnswersUnder } from '../../store/keptAnswers';
import { refreshPaths } from '../../store/queryClient';
import { currentAccountId } from '../../store/session';
import { useServerMutation } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';
import { useSettledValue } from '../useSettledValue';

const BASE = '/customers';
// The first page is what the device keeps.
export const KEPT_CUSTOMERS = 200;
const kept = { params: { limit: KEPT_CUSTOMERS }, keepOffline: true };

/** The lists are long, so they are fetched when looked at, and not at each step of each job. */
export const useCustomersOnFocus = () =>
  useFocusEffect(useCallback(() => void refreshPaths([BASE]), []));

/** `{ query, items, isPartial }`. What is at hand is searched here, and the rest by the server. */
export function useCustomers(typed) {
  const all = useServerList(BASE, kept);
  const q = useSettledValue(typed.trim());
  const needsServer = Boolean(q && typed.trim() && all.hasNextPage);
  const found = useServerList(BASE, { params: { q }, enabled: needsServer });
  if (!typed.trim()) return { query: all, items: all.items };
  if (needsServer && !found.isOffline) return { query: found, items: found.items };
  return {
    query: { ...all, hasNextPage: false },
    items: all.items.filter((customer) => matchesCustomer(customer, typed)),
    isPartial: needsServer,
  };
}

export const useDueBack = () => useServerList(`${BASE}/due-back`, kept);

/** With no network, the kept list stands in. */
export function useCustomer(id) {
  const one = useServerQuery(`${BASE}/${id}`);
  const all = useServerList(BASE, { ...kept, enabled: one.isOffline });
  const listed = one.isOffline && !one.data && all.items.find((customer) => customer.id === id);
  return listed ? { ...all, data: listed } : one;
}

export const useCustomerJobs = (id) =>
  useServerList(`${BASE}/${id}/jobs`, { refreshOn: ['booking.updated', 'payment.recorded'] });

const NAMING_CUSTOMERS = [BASE, '/bookings', '/job-cards', '/garages', '/debts'];

/** This device's copies go too. A customer who is gone already, after a lost reply, is erased. */
export function useEraseCustomer(id) {
  const { mutateAsync } = useServerMutation(() => ({ method: 'delete', path: `${BASE}/${id}` }));
  return async () => {
    await mutateAsync().catch((error) => error.status === 404 || Promise.reject(error));
    await Promise.all(NAMING_CUSTOMERS.map((path) => forgetAnswersUnder(path, currentAccountId())));
  };
}
