import { useTranslation } from 'react-i18next';
import { BOOKING } from '../../../constants/jobKinds';
import { pendingQuote } from '../../../domain/bookings/quotes.js';
import { JobStatusPill } from '../../jobs/JobStatusPill';
import { Pill } from '../../ui/Pill';

function questionOf({ quotes, proposal, clash }) {
  if (pendingQuote(quotes)) return 'bookings.quote.waiting';
  if (proposal?.by === 'provider') return 'bookings.proposal.waiting';
  return clash ? 'bookings.inDoubt' : null;
}

/** The status, unless the garage is waiting for the owner or the time is in doubt. */
export function BookingPill({ booking }) {
  const { t } = useTranslation();
  const question = questionOf(booking);
  if (!question) return <JobStatusPill kind={BOOKING} job={booking} />;
  return <Pill tone="warning" label={t(question)} />;
}
