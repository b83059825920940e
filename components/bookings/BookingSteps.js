import { useTranslation } from 'react-i18next';
import { BOOKING } from '../../constants/jobKinds';
import { JobSteps } from '../jobs/JobSteps';

const PATH = ['requested', 'accepted', 'in_progress', 'completed'];

export function BookingSteps({ booking }) {
  const { t } = useTranslation();
  const hasLapsed = booking.status === 'declined' && booking.steps.at(-1).by === 'system';
  const job = hasLapsed ? { ...booking, reason: t('bookings.lapsed') } : booking;
  return <JobSteps kind={BOOKING} job={job} path={PATH} />;
}
