import { RESERVATION } from '../../constants/jobKinds';
import { useServerMutation } from '../useServerMutation';

function useCorrection({ path, alsoChanges = [] }, toRequest) {
  const invalidates = [path, '/payments', ...alsoChanges];
  return useServerMutation(toRequest, { invalidates }).mutateAsync;
}

/** Gives `undo(job)`, which takes back the step that led to the status on screen. */
export const useUndoStep = (kind) =>
  useCorrection(kind, ({ id, status }) => ({ path: `${kind.path}/${id}/undo`, body: { status } }));

/** Gives `correct({ id, method })` for a payment. */
export const useCorrectPayment = (kind) =>
  useCorrection(kind, ({ id, ...body }) => ({ method: 'patch', path: `/payments/${id}`, body }));

/** Gives `correct({ id, checkedOutAt })`. */
export const useCorrectCheckOut = () =>
  useCorrection(RESERVATION, ({ id, ...body }) => ({
    method: 'patch',
    path: `${RESERVATION.path}/${id}/check-out`,
    body,
  }));
