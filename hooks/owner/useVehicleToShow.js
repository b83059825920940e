import { useEffect, useEffectEvent } from 'react';
import { useAccountValue } from '../useAccountValue';
import { useRecordsStatus, useVehicleRecords } from '../useVehicleRecords';

/**
 * The vehicle whose papers to show: the one asked for, else the only one, else the one last shown.
 * `mustChoose` when there is none such: another vehicle's papers are of no use at a checkpoint.
 */
export function useVehicleToShow(askedId) {
  const [lastId, setLastId, isLastRead] = useAccountValue('lastShownVehicle');
  const { isLoading } = useRecordsStatus();
  const ids = useVehicleRecords().map(({ vehicle }) => vehicle.id);
  const vehicleId = askedId ?? (ids.length === 1 ? ids[0] : ids.find((id) => id === lastId));

  const isHeld = ids.includes(vehicleId);
  const remember = useEffectEvent(() => {
    if (vehicleId !== lastId) setLastId(vehicleId).catch(console.warn);
  });
  useEffect(() => {
    if (isHeld && isLastRead) remember();
  }, [vehicleId, isHeld, isLastRead]);

  return { vehicleId, mustChoose: !vehicleId && isLastRead && !isLoading };
}
