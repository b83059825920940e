import { useServerMutation } from '../useServerMutation';

export function useGarageSettings(garageId) {
  const path = `/garages/${garageId}`;
  const { mutateAsync: send } = useServerMutation((request) => request, {
    invalidates: ['/garages'],
  });
  return {
    saveSchedule: (body) => send({ method: 'patch', path, body }),
    saveService: (body) => send({ path: `${path}/services`, body }),
    removeService: ({ id }) => send({ method: 'delete', path: `${path}/services/${id}` }),
  };
}
