import { useServerMutation } from './useServerMutation';
import { useServerList } from './useServerQuery';

const PATH = '/notices';
const OPTIONS = {
  params: { limit: 30 },
  refreshOn: ['notice.created', 'notice.read'],
  keepOffline: true,
};

export function useNotices() {
  const query = useServerList(PATH, OPTIONS);
  return { ...query, unread: query.firstPage?.unread ?? 0 };
}

/** Takes `{ ids }` or `{ upTo }`. */
export const useMarkNoticesRead = () =>
  useServerMutation((body) => ({ path: `${PATH}/read`, body }), { invalidates: [PATH] });
