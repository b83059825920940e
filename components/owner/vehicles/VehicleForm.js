import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirm, showError, toast } from '../../../context/dialogs';
import { kilometres, optional } from '../../../domain/fields.js';
import { MAKES, modelsOf } from '../../../domain/makes.js';
import { FUELS, RESOURCES, RESTORE_DAYS, VEHICLE_USES } from '../../../domain/records/resources.js';
import { useVehicleEdits } from '../../../hooks/owner/useVehicleEdits';
import { useFormat } from '../../../hooks/useFormat';
import { useZodForm } from '../../../hooks/useZodForm';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { Form } from '../../ui/Form';
import { NumberField } from '../../ui/NumberField';
import { PlateField } from '../../ui/PlateField';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

const details = RESOURCES.vehicles.fields.omit({ serviceEveryMonths: true, serviceEveryKm: true });
const withOdometer = details.extend({ odometerKm: optional(kilometres) });
const BLANK = {
  plate: '',
  make: '',
  model: '',
  year: '',
  odometerKm: '',
  fuel: 'petrol',
  use: 'private',
};

/** Adds a vehicle, or edits the one given. */
export function VehicleForm({ vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const edits = useVehicleEdits();
  const [opened] = useState(vehicle);

  const form = useZodForm({
    schema: opened ? details : withOdometer,
    defaults: opened ?? BLANK,
    async onSubmit(values) {
      if (!opened)
        return navigation.replace('VehicleDetail', { vehicleId: await edits.add(values) });
      await edits.update(opened, values);
      return navigation.popTo('VehicleDetail', { vehicleId: opened.id });
    },
  });
  const make = useWatch({ control: form.control, name: 'make' });

  async function remove() {
    const plate = format.plate(opened.plate);
    const sure = await confirm({
      title: t('vehicles.deleteTitle', { plate }),
      message: t('vehicles.deleteHelp', { days: RESTORE_DAYS }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!sure) return;
    await edits.remove(opened.id);
    form.allowLeave();
    navigation.popToTop();
    const undo = {
      label: t('common.undo'),
      onPress: () => edits.restore(opened.id).catch(showError),
    };
    toast(t('vehicles.deleted', { plate }), { action: undo });
  }

  return (
    <Screen
      title={opened ? t('vehicles.edit') : t('vehicles.add')}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        <PlateField name="plate" label={t('vehicles.plate')} />
        <TextField
          name="make"
          label={t('vehicles.make')}
          suggestions={MAKES}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          name="model"
          label={t('vehicles.model')}
          suggestions={modelsOf(make)}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Row align="flex-start">
          <TextField grow name="year" label={t('vehicles.year')} keypad="number" maxLength={4} />
          {!opened && (
            <NumberField grow name="odometerKm" label={t('vehicles.odometer')} suffix="km" />
          )}
        </Row>
        <ChoiceField
          name="fuel"
          label={t('vehicles.fuel')}
          options={FUELS.map((value) => ({ value, label: t(`fuel.${value}`) }))}
        />
        <ChoiceField
          name="use"
          label={t('vehicles.use')}
          hint={t('vehicles.useHelp')}
          options={VEHICLE_USES.map((value) => ({ value, label: t(`vehicles.uses.${value}`) }))}
        />
      </Form>
      {opened && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('vehicles.delete')}
          onPress={remove}
        />
      )}
    </Screen>
  );
}
