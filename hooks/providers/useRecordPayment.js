import { useServerMutation } from '../useServerMutation';

/** `record({ subjectType, subjectId, method })`; the queries under `paths` are then refetched. */
export const useRecordPayment = (paths = []) =>
  useServerMutation((body) => ({ path: '/payments', body }), {
    invalidates: ['/payments', ...paths],
  }).mutateAsync;
