import { useServerCreate, useServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

/** The links to a vehicle's page for a buyer. */
export function useProofs(vehicleId) {
  const path = `/vehicles/${vehicleId}/proofs`;
  const withdrawal = (id) => ({ method: 'delete', path: `/proofs/${id}` });
  return {
    query: useServerQuery(path),
    make: useServerCreate(path, { mayBeAnother: true }).mutateAsync,
    withdraw: useServerMutation(withdrawal, { invalidates: [path] }).mutateAsync,
  };
}
