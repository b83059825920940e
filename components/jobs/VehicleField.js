import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { vehicleLine } from '../../domain/vehicleName.js';
import { useSharedVehicles, useVehicleRecords } from '../../hooks/useVehicleRecords';
import { Button } from '../ui/Button';
import { ChoiceField } from '../ui/ChoiceField';
import { FieldFrame } from '../ui/FieldFrame';
import { useField } from '../ui/Form';
import { longChoices } from '../ui/longChoices';

function AddVehicle({ label }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error } = useField('vehicleId');
  return (
    <FieldFrame label={label} hint={t('jobs.needsOwnVehicle')} error={error}>
      <Button
        variant="dark"
        icon="add"
        label={t('vehicles.add')}
        onPress={() => navigation.navigate('VehicleForm', { after: 'back' })}
      />
    </FieldFrame>
  );
}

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
      label: vehicleLine({ plate, model }),
    }));
  const onlyId = options.length === 1 ? options[0].value : null;
  const defaultId = wantedId ? options.find(({ value }) => value === wantedId)?.value : onlyId;

  // As a default, so that leaving an untouched form asks nothing.
  useEffect(() => {
    if (defaultId) resetField('vehicleId', { defaultValue: defaultId });
  }, [defaultId, resetField]);

  if (options.length === 0) return <AddVehicle label={label} />;
  return <ChoiceField name="vehicleId" label={label} {...longChoices(options, wantedId)} />;
}
