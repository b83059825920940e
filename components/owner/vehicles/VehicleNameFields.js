import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAKES, modelsOf } from '../../../domain/makes.js';
import { PlateField } from '../../ui/PlateField';
import { TextField } from '../../ui/TextField';

const NAME = { autoCapitalize: 'words', autoCorrect: false };

export function VehicleNameFields({ form }) {
  const { t } = useTranslation();
  const make = useWatch({ control: form.control, name: 'make' });
  return (
    <>
      <PlateField name="plate" label={t('vehicles.plate')} hint={t('vehicles.plateHelp')} />
      <TextField name="make" label={t('vehicles.make')} suggestions={MAKES} {...NAME} />
      <TextField name="model" label={t('vehicles.model')} suggestions={modelsOf(make)} {...NAME} />
    </>
  );
}

export function ChassisField() {
  const { t } = useTranslation();
  return (
    <TextField
      name="chassisNumber"
      label={t('vehicles.chassisNumber')}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
