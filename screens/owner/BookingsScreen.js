import { useTranslation } from 'react-i18next';
import { JobCard } from '../../components/jobs/JobCard';
import { JobList } from '../../components/jobs/JobList';
import { Screen } from '../../components/ui/Screen';
import { pendingQuote } from '../../domain/bookings/quotes.js';
import { serviceLabel } from '../../domain/garages/services.js';
import { BOOKING } from '../../hooks/bookings/bookingKind';
import { useFormat } from '../../hooks/useFormat';

export default function BookingsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const findGarage = {
    label: t('garages.find'),
    onPress: () => navigation.navigate('GarageSearch'),
  };

  const card = (booking) => (
    <JobCard
      kind={BOOKING}
      job={booking}
      title={serviceLabel(booking.serviceName, t)}
      lines={[
        booking.provider.businessName ?? t('jobs.formerProvider'),
        format.dateTime(booking.slotStart),
        pendingQuote(booking.quotes) ? t('bookings.quote.waiting') : format.money(booking.costTzs),
      ]}
      onPress={() => navigation.navigate('Booking', { id: booking.id })}
    />
  );

  return (
    <Screen title={t('bookings.title')} scroll={false} actions={[{ ...findGarage, icon: 'add' }]}>
      <JobList
        keepOffline
        kind={BOOKING}
        as="owner"
        renderJob={card}
        empty={{
          icon: 'construct-outline',
          title: t('bookings.none'),
          message: t('bookings.noneHelp'),
          action: findGarage,
        }}
      />
    </Screen>
  );
}
