import { useServerMutation } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';

const STATUS_EVERY_MS = 30_000;
const invalidates = ['/admin', '/reviews', '/geo'];

/** `contact` is `{ phone }` or `{ email }`. */
export const useAccountsWith = (contact) => useServerList('/admin/accounts', { params: contact });
export const useAccount = (id) => useServerQuery(`/admin/accounts/${id}`);
export const useActs = (userId) => useServerList('/admin/acts', { params: { userId } });
export const useStatus = () =>
  useServerQuery('/admin/status', { refetchInterval: STATUS_EVERY_MS });
export const useReviewsToJudge = (hidden) =>
  useServerList('/admin/reviews', { params: { hidden }, refreshOn: ['notice.created'] });

/** `act('accounts/42/suspend', { reason })` */
export function useDeskAct() {
  const toRequest = ({ path, body }) => ({ path: `/admin/${path}`, body });
  const { mutateAsync } = useServerMutation(toRequest, { invalidates });
  return (path, body) => mutateAsync({ path, body });
}
