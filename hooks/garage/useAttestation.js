import { BOOKING } from '../../constants/jobKinds';
import { useServerMutation } from '../useServerMutation';
import { useServerList } from '../useServerQuery';

/** `versions` of what the garage attested of a finished job, oldest first, and `amend(fields)`. */
export function useAttestation(bookingId) {
  const path = `${BOOKING.path}/${bookingId}/attestation`;
  const { items: versions } = useServerList(path, { refreshOn: [BOOKING.event] });
  const { mutateAsync: amend } = useServerMutation((body) => ({ method: 'patch', path, body }), {
    invalidates: [BOOKING.path, '/garages'],
  });
  return { versions, amend };
}
