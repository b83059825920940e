import { useTranslation } from 'react-i18next';
import { timeOf } from '../../../domain/bookings/hold.js';
import { serviceLabel } from '../../../domain/garages/services.js';
import { makeAndModel } from '../../../domain/vehicleName.js';
import { useFormat } from '../../../hooks/useFormat';
import { customerName } from '../../jobs/parties';

/** A booking in the words that the garage's cards and headers share. */
export function useBookingWords(booking) {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    service: serviceLabel(booking.serviceName, t),
    slot: `${format.day(timeOf(booking))} · ${format.time(timeOf(booking))}`,
    vehicle: makeAndModel(booking),
    customer: customerName(booking.owner, t),
  };
}
