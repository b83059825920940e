import { useAccountId } from '../../store/session';
import { useServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

const pathOf = (vehicleId) => `/vehicles/${vehicleId}/access`;

export const useVehicleAccess = (vehicleId) =>
  useServerQuery(pathOf(vehicleId), { refreshOn: ['access.changed', 'record.changed'] });

/** Gives `end(userId)`, which without an id leaves the vehicle. */
export function useEndAccess(vehicleId) {
  const accountId = useAccountId();
  return useServerMutation(
    (userId) => ({ method: 'delete', path: `${pathOf(vehicleId)}/${userId ?? accountId}` }),
    { invalidates: [pathOf(vehicleId), '/hires'] },
  ).mutateAsync;
}
