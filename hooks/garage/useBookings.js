import { BOOKING } from '../../constants/jobKinds';
import { MINUTE } from '../../domain/time.js';
import { byDeleting, bySendingAnew } from '../../utils/corrections.js';
import { useJob } from '../jobs/useJobs';
import { useServerCreate, useServerMutation } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';

/** Bookings as the garage changes them: its lists and counts follow at once, socket or not. */
export const GARAGE_BOOKING = { ...BOOKING, alsoChanges: ['/garages'] };

// A dashboard stays open all day, and the clock alone changes what is today's and which bays are busy.
const live = { refreshOn: [BOOKING.event, 'garage.updated'], refetchInterval: 5 * MINUTE };

/** `view` is new, today, upcoming or done. */
export const useGarageBookings = (garageId, view) =>
  useServerList(`/garages/${garageId}/bookings`, { ...live, params: { view } });

export const useBookingCounts = (garageId) =>
  useServerQuery(`/garages/${garageId}/bookings/counts`, live);

export const useGarageBooking = (id) =>
  useJob(BOOKING, id, { refreshOn: [BOOKING.event, 'mechanic.updated'] });

export const usePastWork = (id) => useServerList(`/bookings/${id}/past-work`);

export const useSendQuote = (id) =>
  useServerCreate(`/bookings/${id}/quotes`, {
    invalidates: [BOOKING.path, '/garages'],
    correct: () => bySendingAnew,
  }).mutateAsync;

export function useBayBlocks(garageId) {
  const path = `/garages/${garageId}/blocks`;
  const options = { invalidates: [`/garages/${garageId}`] };
  const toRemoval = ({ id }) => ({ method: 'delete', path: `${path}/${id}` });
  return {
    query: useServerList(path, live),
    block: useServerCreate(path, { ...options, correct: () => byDeleting, mayBeAnother: true })
      .mutateAsync,
    free: useServerMutation(toRemoval, options).mutateAsync,
  };
}
