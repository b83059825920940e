import { BOOKING } from '../../constants/jobKinds';
import { MINUTE } from '../../domain/time.js';
import { byEditing } from '../../utils/corrections.js';
import { useJobList } from '../jobs/useJobs';
import { useServerCreate } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

const invalidates = [BOOKING.path, '/garages'];

export const useOpenBookings = (options) =>
  useJobList(BOOKING, { as: 'owner', state: 'open' }, { keepOffline: true, ...options });

/** Other owners' bookings raise no event here, so an open form looks again now and then. */
export const useSlots = (garageId, date, service) =>
  useServerQuery(`/garages/${garageId}/slots`, {
    params: { date, ...(service && { service }) },
    refreshOn: [BOOKING.event],
    refetchInterval: MINUTE,
    gcTime: 0,
  });

const correct = ({ first, names }) =>
  first.status === 'requested' && names.join() === 'slotStart' ? byEditing() : undefined;

export const useRequestBooking = () =>
  useServerCreate(BOOKING.path, { invalidates, correct }).mutateAsync;
