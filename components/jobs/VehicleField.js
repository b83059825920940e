import { useEffect } from 'react';
import { formatPlate } from '../../domain/plate.js';
import { useSharedVehicles, useVehicleRecords } from '../../hooks/useVehicleRecords';
import { NoVehicles } from '../owner/home/NoVehicles';
import { ChoiceField } from '../ui/ChoiceField';

/** The form's `vehicleId`, among my own vehicles. An only vehicle is chosen; with none, one can be added. */
export function VehicleField({ form: { resetField }, label }) {
  const shared = useSharedVehicles().map(({ vehicleId }) => vehicleId);
  const options = useVehicleRecords()
    .filter(({ vehicle }) => !shared.includes(vehicle.id))
    .map(({ vehicle: { id, plate, model } }) => ({
      value: id,
      label: `${formatPlate(plate)} · ${model}`,
    }));
  const onlyId = options.length === 1 ? options[0].value : null;

  // As a default, so that leaving an untouched form asks nothing.
  useEffect(() => {
    if (onlyId) resetField('vehicleId', { defaultValue: onlyId });
  }, [onlyId, resetField]);

  if (options.length === 0) return <NoVehicles />;
  return <ChoiceField name="vehicleId" label={label} options={options} />;
}
