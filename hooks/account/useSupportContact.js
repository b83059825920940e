import { useQuery } from '@tanstack/react-query';
import { api } from '../../utils/api';

/** The operator's phone or e-mail, once known. It needs no sign-in. */
export function useSupportContact() {
  const queryFn = async () => (await api.get('/support')).data;
  return useQuery({ queryKey: ['/support'], queryFn }).data?.contact;
}
