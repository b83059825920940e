import { useTranslation } from 'react-i18next';
import { BOOKING } from '../../../constants/jobKinds';
import { pendingQuote } from '../../../domain/bookings/quotes.js';
import { JobStatusPill } from '../../jobs/JobStatusPill';
import { Pill } from '../../ui/Pill';

/** The status, unless the garage is waiting for the owner. */
export function BookingPill({ booking }) {
  const { t } = useTranslation();
  if (!pendingQuote(booking.quotes)) return <JobStatusPill kind={BOOKING} job={booking} />;
  return <Pill tone="warning" label={t('bookings.quote.waiting')} />;
}
