import { useTranslation } from 'react-i18next';
import { BOOKING } from '../../constants/jobKinds';
import { isJobCard } from '../../domain/bookings/jobCards.js';
import { JobSteps } from '../jobs/JobSteps';

const PATH = ['requested', 'accepted', 'in_progress', 'completed'];

export function BookingSteps({ booking }) {
  const { t } = useTranslation();
  const ranOut = booking.endedAt && booking.steps.at(-1).by === 'system';
  const reason = booking.status === 'declined' ? t('bookings.lapsed') : t('bookings.missed');
  const job = ranOut ? { ...booking, reason } : booking;
  return <JobSteps kind={BOOKING} job={job} path={isJobCard(booking) ? PATH.slice(1) : PATH} />;
}
