import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showError } from '../../../context/dialogs';
import { bookingFields } from '../../../domain/bookings/fields.js';
import { faultEdit } from '../../../domain/drivers/reports.js';
import { serviceLabel } from '../../../domain/garages/services.js';
import { useOpenBookings, useRequestBooking } from '../../../hooks/owner/useBookings';
import { useSlotForm } from '../../../hooks/owner/useSlotForm';
import { useEntry } from '../../../hooks/useDriving';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordEdits } from '../../../hooks/useRecordEdits';
import { VehicleField } from '../../jobs/VehicleField';
import { ChoiceField } from '../../ui/ChoiceField';
import { Form } from '../../ui/Form';
import { longChoices } from '../../ui/longChoices';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { usePriceText } from '../garages/GarageCard';
import { SlotField } from './SlotField';

export function BookingForm({ garage, wanted }) {
  const { t } = useTranslation();
  const format = useFormat();
  const priceText = usePriceText();
  const navigation = useNavigation();
  const request = useRequestBooking();
  const { save } = useRecordEdits();
  const { entry: fault } = useEntry('faults', wanted.faultId);
  const serviceOptions = garage.services.map(({ name }) => ({
    value: name,
    label: serviceLabel(name, t),
  }));
  const serviceNamed = (name) => garage.services.find((service) => service.name === name);

  const form = useSlotForm({
    schema: bookingFields,
    defaults: {
      vehicleId: null,
      serviceName: serviceNamed(wanted.service ?? (fault && 'repairs'))?.name ?? null,
      slotStart: null,
      notes: fault?.description ?? '',
    },
    async onSubmit(values) {
      const { id } = await request({ ...values, garageId: garage.id });
      if (fault?.vehicleId === values.vehicleId) {
        await save([faultEdit(fault, { bookingId: id })]).catch(showError);
      }
      navigation.replace('Booking', { id });
    },
  });
  const [vehicleId, serviceName, slotStart] = useWatch({
    control: form.control,
    name: ['vehicleId', 'serviceName', 'slotStart'],
  });
  const service = serviceNamed(serviceName);
  const booked = useOpenBookings().items.find((booking) => booking.vehicleId === vehicleId);

  const otherGarages = {
    icon: 'search-outline',
    label: t('bookings.form.otherGarage'),
    onPress: () =>
      navigation.popTo('GarageSearch', {
        vehicleId: vehicleId ?? undefined,
        faultId: fault?.id,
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
        <VehicleField form={form} label={t('bookings.form.vehicle')} wantedId={wanted.vehicleId} />
        {booked ? (
          <Notice
            message={t('bookings.form.alreadyBooked', { when: format.dateTime(booked.slotStart) })}
          />
        ) : null}
        <ChoiceField
          name="serviceName"
          label={t('bookings.form.service')}
          hint={service && priceText(service)}
          {...longChoices(serviceOptions, wanted.service)}
        />
        <SlotField garage={garage} serviceName={service?.name} />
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
