import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../context/dialogs';
import { bookingFields } from '../../../domain/bookings/fields.js';
import { serviceLabel } from '../../../domain/garages/services.js';
import { useOpenBookings, useRequestBooking } from '../../../hooks/owner/useBookings';
import { useSlotForm } from '../../../hooks/owner/useSlotForm';
import { useFormat } from '../../../hooks/useFormat';
import { ChoiceField } from '../../ui/ChoiceField';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { usePriceText } from '../garages/GarageCard';
import { SlotField } from './SlotField';

const FEW = 6;

/** The one wanted if it is among `values`, or the only one when none is wanted. */
function preselect(values, wanted) {
  if (wanted) return values.includes(wanted) ? wanted : null;
  return values.length === 1 ? values[0] : null;
}

/** Many choices scroll on one line, with the one that was asked for in sight. */
const choicesOf = (options, wanted) =>
  options.length <= FEW
    ? { options }
    : {
        scroll: true,
        options: [...options].sort((a, b) => (b.value === wanted) - (a.value === wanted)),
      };

export function BookingForm({ garage, vehicles, wanted }) {
  const { t } = useTranslation();
  const format = useFormat();
  const priceText = usePriceText();
  const navigation = useNavigation();
  const request = useRequestBooking();
  const vehicleOptions = vehicles.map(({ id, plate, model }) => ({
    value: id,
    label: `${format.plate(plate)} · ${model}`,
  }));
  const serviceOptions = garage.services.map(({ name }) => ({
    value: name,
    label: serviceLabel(name, t),
  }));
  const valuesOf = (options) => options.map(({ value }) => value);

  const form = useSlotForm({
    schema: bookingFields,
    defaults: {
      vehicleId: preselect(valuesOf(vehicleOptions), wanted.vehicleId),
      serviceName: preselect(valuesOf(serviceOptions), wanted.service),
      slotStart: null,
      notes: '',
    },
    async onSubmit(values) {
      const { id } = await request({ ...values, garageId: garage.id });
      toast(t('bookings.form.sent'));
      navigation.replace('Booking', { id });
    },
  });
  const [vehicleId, serviceName, slotStart] = useWatch({
    control: form.control,
    name: ['vehicleId', 'serviceName', 'slotStart'],
  });
  const service = garage.services.find(({ name }) => name === serviceName);
  const booked = useOpenBookings().items.find((booking) => booking.vehicleId === vehicleId);

  const otherGarages = {
    icon: 'search-outline',
    label: t('bookings.form.otherGarage'),
    onPress: () =>
      navigation.popTo('GarageSearch', {
        vehicleId: vehicleId ?? undefined,
        service: serviceName ?? undefined,
      }),
  };

  return (
    <Screen
      title={t('bookings.form.title')}
      subtitle={garage.businessName}
      actions={[otherGarages]}
      footer={
        <>
          {slotStart ? (
            <Text variant="strong" align="center">
              {format.dateTime(slotStart)}
            </Text>
          ) : null}
          <SubmitButton form={form} label={t('bookings.form.send')} />
        </>
      }
    >
      <Form form={form}>
        <ChoiceField
          name="vehicleId"
          label={t('bookings.form.vehicle')}
          {...choicesOf(vehicleOptions, wanted.vehicleId)}
        />
        {booked ? (
          <Notice
            message={t('bookings.form.alreadyBooked', { when: format.dateTime(booked.slotStart) })}
          />
        ) : null}
        <ChoiceField
          name="serviceName"
          label={t('bookings.form.service')}
          hint={service && priceText(service)}
          {...choicesOf(serviceOptions, wanted.service)}
        />
        <SlotField garage={garage} />
        <TextField
          name="notes"
          multiline
          label={t('bookings.form.notes')}
          hint={t('bookings.form.notesHint')}
        />
      </Form>
      <Text variant="caption">{t('bookings.form.terms')}</Text>
    </Screen>
  );
}
