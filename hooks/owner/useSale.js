import { currentRecords } from '../../store/vehicleRecords';
import { useServerMutation } from '../useServerMutation';

/** Both need the server, and settle once the phone has tried to fetch their result. */
export function useSale(vehicleId) {
  const { mutateAsync } = useServerMutation(
    (request) => ({ path: `/vehicles/${vehicleId}/sale`, ...request }),
    { invalidates: ['/invitations', '/vehicles'] },
  );
  async function send(request) {
    // A sold vehicle takes no edits, so those that wait go first.
    await currentRecords().sync();
    await mutateAsync(request);
    await currentRecords().sync();
  }
  return { sell: (body) => send({ body }), undo: () => send({ method: 'delete' }) };
}
