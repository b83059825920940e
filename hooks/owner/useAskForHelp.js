import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { EMERGENCY } from '../../constants/jobKinds';
import { emergencyDetails } from '../../domain/emergencies/emergency.js';
import { formatPlate } from '../../domain/plate.js';
import { byEditing } from '../../utils/corrections.js';
import { currentPosition } from '../../utils/location';
import { useJobList } from '../jobs/useJobs';
import { useUnsentEdits } from '../useRecordEdits';
import { useServerCreate, useServerMutation } from '../useServerMutation';
import { useVehicleRecords } from '../useVehicleRecords';

/** Own and shared vehicles that the server knows of: naming another would get the request refused. */
export function useVehicleChoices() {
  const unsent = useUnsentEdits();
  const isUnsent = (id) => unsent.some((edit) => edit.recordId === id && edit.action === 'create');
  return useVehicleRecords()
    .map(({ vehicle }) => ({ value: vehicle.id, label: formatPlate(vehicle.plate) }))
    .filter(({ value }) => !isUnsent(value));
}

export const useCorrectRequest = (id) =>
  useServerMutation(
    (body) => ({ method: 'patch', path: `${EMERGENCY.path}/${id}/details`, body }),
    {
      invalidates: [EMERGENCY.path],
    },
  ).mutateAsync;

const correct = ({ first, names }) =>
  !first.endedAt && names.every((name) => name in emergencyDetails.shape)
    ? byEditing('/details')
    : undefined;

/** The draft of a request, the reading of the position, and `openId` once there is a request. */
export function useAskForHelp(defaultType) {
  const open = useJobList(EMERGENCY, { as: 'owner', state: 'open' }, { gcTime: 0 });
  const create = useServerCreate(EMERGENCY.path, { correct });
  const reading = useMutation({ mutationFn: () => currentPosition() });
  const vehicles = useVehicleChoices();
  const [type, setType] = useState(defaultType);
  const [chosenId, setVehicleId] = useState();
  const onlyId = vehicles.length === 1 ? vehicles[0].value : null;
  const vehicleId = chosenId === undefined ? onlyId : chosenId;
  return {
    draft: { type, setType, vehicles, vehicleId, setVehicleId },
    reading,
    send: (details) => create.mutateAsync({ ...details, type, vehicleId, ...reading.data }),
    openId: create.data?.id ?? open.items[0]?.id,
  };
}
