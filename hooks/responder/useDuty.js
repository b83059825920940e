import { EMERGENCY } from '../../constants/jobKinds';
import { currentPosition } from '../../utils/location';
import { sendRealtime } from '../useRealtimeEvent';
import { useServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

const PATH = '/responder';
const invalidates = [PATH];
const refreshOn = ['emergency.offer', EMERGENCY.event, 'responder.updated', 'provider.updated'];

/** `{ onDuty, getsOffers, offer, requestId }` */
export const useDuty = (options) =>
  useServerQuery(PATH, { refreshOn, keepOffline: true, ...options });

export const useSetOnDuty = () =>
  useServerMutation(
    async (onDuty) => {
      const position = onDuty ? await currentPosition() : {};
      return { method: 'patch', path: PATH, body: { onDuty, ...position } };
    },
    { invalidates },
  );

/** A socket can stall unnoticed, so an answer goes by request too. The server counts it once. */
export function useAnswerOffer(requestId) {
  const { mutateAsync } = useServerMutation((request) => request, { invalidates });
  const path = `${EMERGENCY.path}/${requestId}`;
  const answer = (type, request) => () => {
    sendRealtime(type, { requestId });
    return mutateAsync(request);
  };
  return {
    accept: answer('offer.accept', { method: 'patch', path, body: { status: 'assigned' } }),
    decline: answer('offer.decline', { path: `${path}/decline` }),
  };
}
