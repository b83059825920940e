import { useTranslation } from 'react-i18next';
import { SlotField } from '../../components/owner/bookings/SlotField';
import { Form } from '../../components/ui/Form';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { Text } from '../../components/ui/Text';
import { BOOKING } from '../../constants/jobKinds';
import { toast } from '../../context/dialogs';
import { bookingFields } from '../../domain/bookings/fields.js';
import { isJobCard } from '../../domain/bookings/jobCards.js';
import { mayChangeSlot } from '../../domain/bookings/statuses.js';
import { dateInTanzania } from '../../domain/time.js';
import { useBookingActions } from '../../hooks/bookings/useBookingActions';
import { useJob } from '../../hooks/jobs/useJobs';
import { useGarage } from '../../hooks/owner/useGarages';
import { useSlotForm } from '../../hooks/owner/useSlotForm';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';

const schema = bookingFields.pick({ slotStart: true });

function OtherSlots({ booking }) {
  return (
    <QueryState query={useGarage(booking.garageId)}>
      {(garage) => (
        <SlotField
          garage={garage}
          serviceName={booking.serviceName}
          firstDate={dateInTanzania(booking.slotStart)}
        />
      )}
    </QueryState>
  );
}

/** An owner moves a request outright, and a garage its job card. Any other new time is a proposal. */
export default function BookingTimeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = route.params;
  const query = useJob(BOOKING, id);
  const now = useNow();
  const isGarage = route.name === 'GarageBookingTime';
  const isOutright =
    Boolean(query.data) && (isGarage ? isJobCard(query.data) : mayChangeSlot(query.data, now));
  const { changeSlot, proposeTime } = useBookingActions(id);
  const form = useSlotForm({
    schema,
    defaults: { slotStart: null },
    guard: false,
    async onSubmit({ slotStart }) {
      await (isOutright ? changeSlot : proposeTime)(slotStart);
      const changed = isGarage ? t('board.saved') : t('bookings.timeChanged');
      toast(isOutright ? changed : t('bookings.proposal.sent'));
      if (isGarage) navigation.goBack();
      else navigation.popTo('Booking', { id });
    },
  });
  const when = format.dateTime(query.data?.slotStart);
  return (
    <Screen
      title={isOutright ? t('bookings.changeTime') : t('bookings.proposal.make')}
      subtitle={when && t('bookings.bookedFor', { when })}
      footer={
        <SubmitButton
          form={form}
          label={isOutright ? t('common.save') : t('bookings.proposal.send')}
        />
      }
    >
      <Form form={form}>
        <QueryState query={query}>{(booking) => <OtherSlots booking={booking} />}</QueryState>
      </Form>
      {isOutright ? null : <Text variant="caption">{t('bookings.proposal.help')}</Text>}
    </Screen>
  );
}
