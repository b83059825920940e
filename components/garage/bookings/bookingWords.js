import { useTranslation } from 'react-i18next';
import { startedAt, timeOf } from '../../../domain/bookings/hold.js';
import { isJobCard, isQueued } from '../../../domain/bookings/jobCards.js';
import { isStarted } from '../../../domain/bookings/statuses.js';
import { serviceLabel } from '../../../domain/garages/services.js';
import { dateInTanzania } from '../../../domain/time.js';
import { makeAndModel } from '../../../domain/vehicleName.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { customerName } from '../../jobs/parties';

/** A booking in the words that the garage's cards and headers share. */
export function useBookingWords(booking) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const timeText = (at) =>
    dateInTanzania(at) === today ? format.time(at) : `${format.day(at)} · ${format.time(at)}`;

  function when() {
    if (isStarted(booking)) return t('board.since', { when: timeText(startedAt(booking)) });
    if (isQueued(booking)) return t('board.walkedIn', { when: timeText(booking.slotStart) });
    if (booking.status === 'completed')
      return t('board.finished', { when: timeText(booking.endedAt) });
    return `${format.day(timeOf(booking))} · ${format.time(timeOf(booking))}`;
  }

  return {
    service: serviceLabel(booking.serviceName, t),
    slot: when(),
    vehicle: makeAndModel(booking),
    customer: isJobCard(booking) ? booking.customerName : customerName(booking.owner, t),
  };
}
