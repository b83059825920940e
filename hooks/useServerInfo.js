import { useQuery } from '@tanstack/react-query';
import { api } from '../utils/api';

/** What `GET /health` says (`status`, `demo`, …); an empty object until it has answered. */
export function useServerInfo() {
  const { data } = useQuery({
    queryKey: ['/health'],
    queryFn: async () => (await api.get('/health')).data,
    staleTime: Infinity,
  });
  return data ?? {};
}
