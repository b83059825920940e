import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NEW_VEHICLE } from '../../../../domain/records/readPapers.js';
import { vehicleLine, vehicleName } from '../../../../domain/vehicleName.js';
import { useFormat } from '../../../../hooks/useFormat';
import { ChoiceField } from '../../../ui/ChoiceField';
import { longChoices } from '../../../ui/longChoices';
import { Notice } from '../../../ui/Notice';
import { PlateField } from '../../../ui/PlateField';
import { TextField } from '../../../ui/TextField';
import { ChassisField, VehicleNameFields } from '../../vehicles/VehicleNameFields';

/** Says so when the paper names another vehicle than the one it goes to, or that was open. */
export function OtherPlate({ form, plate, vehicle, opened }) {
  const { t } = useTranslation();
  const format = useFormat();
  const other = [vehicle, opened].find((one) => one && plate && one.plate !== plate);
  if (!other) return null;
  const plates = { read: format.plate(plate), other: format.plate(other.plate) };
  const goBack = {
    variant: 'quiet',
    label: t('reading.keepUnder', plates),
    onPress: () => form.setValue('vehicleId', other.id, { shouldDirty: true }),
  };
  return (
    <Notice
      tone="warning"
      message={t('reading.otherPlate', plates)}
      action={other !== vehicle && goBack}
    />
  );
}

/** It stands beside Save, so that no vehicle is added unseen. */
export function NewVehicle({ typed }) {
  const { t } = useTranslation();
  if (typed.vehicleId !== NEW_VEHICLE || !typed.plate) return null;
  const name = [vehicleName(typed), typed.year].filter(Boolean).join(' ');
  return (
    <Notice
      tone="good"
      icon="car-sport-outline"
      title={t('reading.newVehicleNamed', { name })}
      message={typed.chassisNumber && t('reading.chassis', { number: typed.chassisNumber })}
    />
  );
}

/** The vehicle that a paper goes to. In `brief`, only what the reading left open is asked. */
export function PaperVehicle({ form, typed, records, reading, brief }) {
  const { t } = useTranslation();
  // A question stays on screen once it is answered.
  const [isAsked] = useState(!brief || !typed.vehicleId);
  const isNew = typed.vehicleId === NEW_VEHICLE;
  const options = [
    ...records.map(({ vehicle }) => ({ value: vehicle.id, label: vehicleLine(vehicle) })),
    { value: NEW_VEHICLE, label: t('reading.newVehicle') },
  ];
  const [choices] = useState(() => longChoices(options, typed.vehicleId));

  return (
    <>
      {isAsked && records.length > 0 && (
        <ChoiceField name="vehicleId" label={t('reading.vehicle')} {...choices} />
      )}
      {isNew && brief && !reading.plate && <PlateField name="plate" label={t('vehicles.plate')} />}
      {isNew && !brief && (
        <>
          <VehicleNameFields form={form} />
          <TextField name="year" label={t('vehicles.year')} keypad="number" maxLength={4} />
          <ChassisField />
        </>
      )}
    </>
  );
}
