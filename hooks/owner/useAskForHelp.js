import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { EMERGENCY } from '../../constants/jobKinds';
import { useAccountId } from '../../store/session';
import { currentPosition } from '../../utils/location';
import { useJobList } from '../jobs/useJobs';
import { useUnsentEdits } from '../useRecordEdits';
import { useServerCreate } from '../useServerMutation';
import { useVehicleRecords } from '../useVehicleRecords';

/** The owner's vehicles that the server knows of: naming another would get the request refused. */
function useNameableVehicles() {
  const accountId = useAccountId();
  const unsent = useUnsentEdits();
  return useVehicleRecords()
    .map(({ vehicle }) => vehicle)
    .filter(({ id, ownerId }) => ownerId === accountId && !unsent.some((e) => e.recordId === id));
}

/** The draft of a request, the reading of the position, and `openId` once there is a request. */
export function useAskForHelp(defaultType) {
  const open = useJobList(EMERGENCY, { as: 'owner', state: 'open' }, { gcTime: 0 });
  const create = useServerCreate(EMERGENCY.path);
  const reading = useMutation({ mutationFn: () => currentPosition() });
  const vehicles = useNameableVehicles();
  const [type, setType] = useState(defaultType);
  const [chosenId, setVehicleId] = useState(null);
  const vehicleId = vehicles.length === 1 ? vehicles[0].id : chosenId;
  return {
    draft: { type, setType, vehicles, vehicleId, setVehicleId },
    reading,
    send: ({ landmark }) => create.mutateAsync({ type, vehicleId, landmark, ...reading.data }),
    openId: create.data?.id ?? open.items[0]?.id,
  };
}
