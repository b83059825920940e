// `found` is the `{ job, provider, parties }` of `jobs.lock`.
import { isOpen } from '../../../domain/bookings/statuses.js';
import { conflict, forbidden } from '../../../domain/refusal.js';

export function assertParty({ parties }, party) {
  if (!parties.includes(party)) throw forbidden();
}

export function assertOpen(booking) {
  if (!isOpen(booking)) throw conflict('move_not_allowed');
}
