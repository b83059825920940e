import { useEffect } from 'react';
import { formatPlate } from '../../domain/plate.js';
import { useSharedVehicles, useVehicleRecords } from '../../hooks/useVehicleRecords';
import { NoVehicles } from '../owner/home/NoVehicles';
import { ChoiceField } from '../ui/ChoiceField';
import { longChoices } from '../ui/longChoices';

/**
 * The form's `vehicleId`, among my own vehicles. `wantedId`, or else an only vehicle, is chosen; with
 * none, one can be added.
 */
export function VehicleField({ form: { resetField }, label, wantedId }) {
  const shared = useSharedVehicles().map(({ vehicleId }) => vehicleId);
  const options = useVehicleRecords()
    .filter(({ vehicle }) => !shared.includes(vehicle.id))
    .map(({ vehicle: { id, plate, model } }) => ({
      value: id,
      label: `${formatPlate(plate)} · ${model}`,
    }));
  const onlyId = options.length === 1 ? options[0].value : null;
  const defaultId = wantedId ? options.find(({ value }) => value === wantedId)?.value : onlyId;

  // As a default, so that leaving an untouched form asks nothing.
  useEffect(() => {
    if (defaultId) resetField('vehicleId', { defaultValue: defaultId });
  }, [defaultId, resetField]);

  if (options.length === 0) return <NoVehicles />;
  return <ChoiceField name="vehicleId" label={label} {...longChoices(options, wantedId)} />;
}
