import { useEffect } from 'react';
import { BOOKING } from '../../constants/jobKinds';
import { normalisePlate, readPlate } from '../../domain/plate.js';
import { MINUTE } from '../../domain/time.js';
import { byDeleting, byEditing, bySendingAnew } from '../../utils/corrections.js';
import { useJob, useJobList } from '../jobs/useJobs';
import { useServerCreate, useServerMutation } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';
import { useSettledValue } from '../useSettledValue';

/** Bookings as the garage changes them: its lists and counts follow at once, socket or not. */
export const GARAGE_BOOKING = { ...BOOKING, alsoChanges: ['/garages'] };

// A board stays open all day, and the clock alone changes what is today's and which bays are busy.
const live = { refreshOn: [BOOKING.event, 'garage.updated'], refetchInterval: 5 * MINUTE };

const kept = { ...live, keepOffline: true };
const changed = { invalidates: [BOOKING.path, '/garages'] };

/** The garage's open jobs, whole, and its latest ended ones. Both stay on the device. */
export function useBoard() {
  const open = useJobList(BOOKING, { as: 'garage', state: 'open', limit: 200 }, kept);
  const ended = useJobList(BOOKING, { as: 'garage', state: 'ended' }, { keepOffline: true });
  const { hasNextPage, isFetching, isOffline, isError, fetchNextPage } = open;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isOffline && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isOffline, isError, fetchNextPage]);
  return { open, ended };
}

export const useBookingCounts = (garageId) =>
  useServerQuery(`/garages/${garageId}/bookings/counts`, kept);

/** Asks nothing until `typed` could be a plate and the typing has paused. */
function usePlateOptions(typed) {
  const { value: plate } = readPlate(useSettledValue(typed));
  return { params: { plate }, enabled: Boolean(plate), refreshOn: [BOOKING.event] };
}

export const usePlateSearch = (garageId, typed) =>
  useServerList(`/garages/${garageId}/bookings/search`, usePlateOptions(typed));

/** What the garage knows of exactly the plate that is typed now, or undefined. */
export function useKnownPlate(garageId, typed) {
  const { data } = useServerQuery(`/garages/${garageId}/known-plate`, usePlateOptions(typed));
  return data?.plate === normalisePlate(typed) ? data : undefined;
}

/** Gives `save(values)`, which writes a job card or, given its `id`, corrects it. */
export function useSaveJobCard(id) {
  const write = useServerCreate('/job-cards', {
    ...changed,
    correct: () => byEditing(),
    mayBeAnother: true,
  });
  const toCorrection = (body) => ({ method: 'patch', path: `/job-cards/${id}`, body });
  const correct = useServerMutation(toCorrection, changed);
  return (id ? correct : write).mutateAsync;
}

export const useGarageBooking = (id) =>
  useJob(BOOKING, id, { refreshOn: [BOOKING.event, 'mechanic.updated'] });

export const usePastWork = (id) => useServerList(`/bookings/${id}/past-work`);

export const useSendQuote = (id) =>
  useServerCreate(`/bookings/${id}/quotes`, {
    ...changed,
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
