import { BOOKING } from '../../constants/jobKinds';
import { useServerMutation } from '../useServerMutation';

/** What an owner or a garage can do to a booking, other than move its status. */
export function useBookingActions(id) {
  const { mutateAsync: send } = useServerMutation(
    ([method, subpath, body]) => ({ method, path: `${BOOKING.path}/${id}${subpath}`, body }),
    { invalidates: [BOOKING.path, '/garages'] },
  );
  return {
    changeSlot: (slotStart) => send(['patch', '', { slotStart }]),
    proposeTime: (slotStart) => send(['post', '/proposal', { slotStart }]),
    answerProposal: (slotStart, status) => send(['patch', '/proposal', { slotStart, status }]),
    askToCancel: (reason) => send(['post', '/cancel-request', { reason }]),
    closeCancelWish: (status, reason) => send(['patch', '/cancel-request', { status, reason }]),
    keep: () => send(['post', '/keep', {}]),
    changeBay: (changes) => send(['patch', '', changes]),
    noteAnswer: (quoteId, status) =>
      send(['patch', `/quotes/${quoteId}`, { status, inPerson: true }]),
    answerQuote: (quoteId, status) => send(['patch', `/quotes/${quoteId}`, { status }]),
  };
}
