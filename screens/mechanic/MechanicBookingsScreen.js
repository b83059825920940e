import { useTranslation } from 'react-i18next';
import { GarageBookingCard } from '../../components/garage/bookings/GarageBookingCard';
import { JobList } from '../../components/jobs/JobList';
import { NoticeBell } from '../../components/owner/reminders/NoticeBell';
import { Screen } from '../../components/ui/Screen';
import { GARAGE_BOOKING } from '../../hooks/garage/useBookings';

export default function MechanicBookingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      scroll={false}
      title={t('bookings.garage.assigned.title')}
      subtitle={t('bookings.garage.assigned.help')}
      actions={[<NoticeBell key="notices" />]}
    >
      <JobList
        kind={GARAGE_BOOKING}
        as="mechanic"
        renderJob={(booking) => <GarageBookingCard forMechanic booking={booking} />}
        empty={{
          icon: 'build-outline',
          title: t('bookings.garage.assigned.none'),
          message: t('bookings.garage.assigned.noneHelp'),
        }}
      />
    </Screen>
  );
}
