import { useIsFocused } from '@react-navigation/native';
import { BOOKING, EMERGENCY, HIRE, ORDER, RESERVATION } from '../../constants/jobKinds';
import { useJobList } from '../jobs/useJobs';

/** The owner's open jobs and unpaid orders, as a query for each kind. A tab out of sight asks the server nothing. */
export function useOpenJobs() {
  const params = { as: 'owner', state: 'open' };
  const options = { keepOffline: true, enabled: useIsFocused() };
  return {
    emergencies: useJobList(EMERGENCY, params, options),
    bookings: useJobList(BOOKING, params, options),
    reservations: useJobList(RESERVATION, params, options),
    hires: useJobList(HIRE, params, options),
    orders: useJobList(ORDER, params, options),
    unpaid: useJobList(ORDER, { ...params, state: 'unpaid' }, options),
  };
}
