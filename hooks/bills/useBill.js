import { BOOKING } from '../../constants/jobKinds';
import { useServerQuery } from '../useServerQuery';

/** A job's bill, with its versions and payments. */
export const useBill = (id) =>
  useServerQuery(`/bookings/${id}/bill`, { refreshOn: [BOOKING.event], keepOffline: true });
