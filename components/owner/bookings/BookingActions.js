import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BOOKING } from '../../../constants/jobKinds';
import { prompt } from '../../../context/dialogs';
import * as rules from '../../../domain/bookings/statuses.js';
import { useBookingActions } from '../../../hooks/bookings/useBookingActions';
import { useNow } from '../../../hooks/useNow';
import { MoveButtons } from '../../jobs/MoveButtons';
import { Button } from '../../ui/Button';

/** The owner's ways to change an open booking, or to repeat one that has ended. */
export function BookingActions({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { id, garageId, vehicleId, serviceName: service } = booking;
  const { askToCancel } = useBookingActions(id);

  async function ask() {
    const reason = await prompt({
      title: t('bookings.askToCancelTitle'),
      label: t('bookings.askToCancelReason'),
      confirmLabel: t('bookings.askToCancel'),
      cancelLabel: t('jobs.keep'),
      required: false,
      maxLength: 300,
    });
    if (reason !== null) await askToCancel(reason);
  }

  if (booking.endedAt) {
    return (
      <Button
        variant="dark"
        icon="calendar-outline"
        label={t('bookings.bookAgain')}
        onPress={() => navigation.navigate('BookingForm', { garageId, vehicleId, service })}
      />
    );
  }
  return (
    <>
      {rules.awaitsWork(booking) && (
        <Button
          variant="quiet"
          icon="time-outline"
          label={
            rules.mayChangeSlot(booking, now)
              ? t('bookings.changeTime')
              : t('bookings.proposal.make')
          }
          onPress={() => navigation.navigate('BookingTime', { id })}
        />
      )}
      {rules.ownerMayCancel(booking, now) && (
        <MoveButtons kind={BOOKING} job={booking} moves={['cancelled']} />
      )}
      {rules.ownerMayAskToCancel(booking, now) && !booking.cancelAskedAt && (
        <Button variant="danger" label={t('bookings.askToCancel')} onPress={ask} />
      )}
    </>
  );
}
