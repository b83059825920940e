import { useServerList, useServerQuery } from '../useServerQuery';

const onDay = (role, date) => ({ params: { as: role, date }, refreshOn: ['payment.recorded'] });

export const useTakings = (role, date) => useServerQuery('/payments/takings', onDay(role, date));
export const usePayments = (role, date) => useServerList('/payments', onDay(role, date));
