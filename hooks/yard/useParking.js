import { RESERVATION } from '../../constants/jobKinds';
import { byEditing } from '../../utils/corrections.js';
import { useServerCreate, useServerMutation } from '../useServerMutation';
import { useServerList, useServerQuery } from '../useServerQuery';

const SPACES = '/parking-spaces';
const live = { refreshOn: ['occupancy.changed'] };
const changesSpaces = { invalidates: [SPACES, '/occupancy'] };

export const useOccupancy = () => useServerQuery('/occupancy', live);
export const useSpaces = () => useServerList(SPACES, live);
export const useVehiclesInside = () => useServerList(`${RESERVATION.path}/inside`, live);

/** `find({ code })` resolves to my yard's reservation. */
export const useFindByCode = () =>
  useServerMutation((params) => ({ method: 'get', path: `${RESERVATION.path}/by-code`, params }))
    .mutateAsync;

export function useSpaceEdits() {
  const add = useServerCreate(SPACES, {
    ...changesSpaces,
    correct: () => byEditing(),
    mayBeAnother: true,
  }).mutateAsync;
  const send = useServerMutation(
    ({ id, ...request }) => ({ path: `${SPACES}/${id}`, ...request }),
    changesSpaces,
  ).mutateAsync;
  return {
    save: (id, body) => (id ? send({ id, method: 'patch', body }) : add(body)),
    remove: (id) => send({ id, method: 'delete' }),
  };
}
