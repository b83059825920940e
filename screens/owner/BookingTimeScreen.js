import { useTranslation } from 'react-i18next';
import { SlotField } from '../../components/owner/bookings/SlotField';
import { Form } from '../../components/ui/Form';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { BOOKING } from '../../constants/jobKinds';
import { toast } from '../../context/dialogs';
import { bookingFields } from '../../domain/bookings/fields.js';
import { dateInTanzania } from '../../domain/time.js';
import { useJob } from '../../hooks/jobs/useJobs';
import { useBookingActions } from '../../hooks/owner/useBookings';
import { useGarage } from '../../hooks/owner/useGarages';
import { useSlotForm } from '../../hooks/owner/useSlotForm';
import { useFormat } from '../../hooks/useFormat';

const schema = bookingFields.pick({ slotStart: true });

function OtherSlots({ booking }) {
  return (
    <QueryState query={useGarage(booking.garageId)}>
      {(garage) => <SlotField garage={garage} firstDate={dateInTanzania(booking.slotStart)} />}
    </QueryState>
  );
}

export default function BookingTimeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = route.params;
  const query = useJob(BOOKING, id);
  const { changeSlot } = useBookingActions(id);
  const form = useSlotForm({
    schema,
    defaults: { slotStart: null },
    guard: false,
    async onSubmit({ slotStart }) {
      await changeSlot(slotStart);
      toast(t('bookings.timeChanged'));
      navigation.popTo('Booking', { id });
    },
  });
  const when = format.dateTime(query.data?.slotStart);
  return (
    <Screen
      title={t('bookings.changeTime')}
      subtitle={when && t('bookings.bookedFor', { when })}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        <QueryState query={query}>{(booking) => <OtherSlots booking={booking} />}</QueryState>
      </Form>
    </Screen>
  );
}
