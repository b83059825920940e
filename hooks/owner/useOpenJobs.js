import { useIsFocused } from '@react-navigation/native';
import { ORDERS } from '../../constants/orders';
import { RESERVATIONS } from '../../constants/reservations';
import { BOOKING } from '../bookings/bookingKind';
import { HIRES } from '../driver/useDrivers';
import { useJobList } from '../jobs/useJobs';
import { EMERGENCY } from '../useEmergency';

/** The owner's open jobs, as a query for each kind. A tab out of sight asks the server nothing. */
export function useOpenJobs() {
  const params = { as: 'owner', state: 'open' };
  const options = { keepOffline: true, enabled: useIsFocused() };
  return {
    emergencies: useJobList(EMERGENCY, params, options),
    bookings: useJobList(BOOKING, params, options),
    reservations: useJobList(RESERVATIONS, params, options),
    hires: useJobList(HIRES, params, options),
    orders: useJobList(ORDERS, params, options),
  };
}
