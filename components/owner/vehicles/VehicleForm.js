import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { id, kilometres, optional } from '../../../domain/fields.js';
import { RESOURCES } from '../../../domain/records/resources.js';
import { FUELS, VEHICLE_USES } from '../../../domain/records/resources/vehicles.js';
import { BODIES } from '../../../domain/vehicleBody.js';
import { useLateChange } from '../../../hooks/owner/useLateChange';
import { useVehicleEdits } from '../../../hooks/owner/useVehicleEdits';
import { useLikelyOwnerId } from '../../../hooks/usePeople';
import { useZodForm } from '../../../hooks/useZodForm';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { Form } from '../../ui/Form';
import { NumberField } from '../../ui/NumberField';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';
import { FleetField } from '../managers/FleetField';
import { PurchaseFields } from '../sales/PurchaseFields';
import { SellButton } from '../sales/SellButton';
import { DeleteVehicleButton } from './DeleteVehicleButton';
import { ChassisField, VehicleNameFields } from './VehicleNameFields';

const details = RESOURCES.vehicles.fields.omit({ serviceEveryMonths: true, serviceEveryKm: true });
const newVehicle = details.extend({ ownerId: id, odometerKm: optional(kilometres) });
const BLANK = {
  plate: '',
  make: '',
  model: '',
  year: '',
  odometerKm: '',
  chassisNumber: '',
  purchaseDate: '',
  purchaseOdometerKm: '',
  fuel: null,
  use: 'private',
};

/** Adds a vehicle, or edits the one given. `onSaved` takes the place of opening it. */
export function VehicleForm({ vehicle, fleetOwnerId, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { acceptChange } = useLateChange();
  const edits = useVehicleEdits();
  const likelyOwnerId = useLikelyOwnerId();
  const ownerId = fleetOwnerId ?? likelyOwnerId ?? '';
  const [opened] = useState(vehicle);

  const form = useZodForm({
    schema: opened ? details : newVehicle,
    defaults: opened ?? { ...BLANK, ownerId },
    async onSubmit(values) {
      if (!(await acceptChange(opened, values))) return false;
      const vehicleId = await (opened ? edits.update(opened, values) : edits.add(values));
      if (onSaved) onSaved();
      else navigation[opened ? 'popTo' : 'replace']('VehicleDetail', { vehicleId });
      return true;
    },
  });

  return (
    <Screen
      title={opened ? t('vehicles.edit') : t('vehicles.add')}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        {!opened && <FleetField />}
        <VehicleNameFields form={form} />
        <Row align="flex-start">
          <TextField grow name="year" label={t('vehicles.year')} keypad="number" maxLength={4} />
          {!opened && (
            <NumberField grow name="odometerKm" label={t('vehicles.odometer')} suffix="km" />
          )}
        </Row>
        <ChoiceField
          clearable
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
        {opened && (
          <ChoiceField
            clearable
            name="body"
            label={t('vehicles.body')}
            options={BODIES.map((value) => ({ value, label: t(`vehicles.bodies.${value}`) }))}
          />
        )}
        <ChassisField />
        <PurchaseFields isOpen={Boolean(opened?.purchaseDate)} />
      </Form>
      {!opened && !onSaved && (
        <Button
          variant="link"
          label={t('imports.fleet.offer')}
          onPress={() =>
            navigation.replace('FleetImport', { ownerId: form.getValues('ownerId') || undefined })
          }
        />
      )}
      {opened && <SellButton vehicleId={opened.id} />}
      {opened && <DeleteVehicleButton vehicle={opened} form={form} />}
    </Screen>
  );
}
