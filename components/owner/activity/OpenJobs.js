import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenJobs } from '../../../hooks/owner/useOpenJobs';
import { EmergencyCard } from '../../emergency/EmergencyCard';
import { HireCard } from '../../hires/HireCard';
import { OrderCard } from '../../parts/OrderCard';
import { Loading } from '../../ui/Loading';
import { StaleNotice } from '../../ui/QueryState';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { BookingCard } from '../bookings/BookingCard';
import { MyReservationCard } from '../parking/MyReservationCard';

// The rest are in each kind's own list.
const FEW_OF_A_KIND = 3;

const CARDS = {
  emergencies: (request) => <EmergencyCard request={request} as="owner" />,
  bookings: (booking) => <BookingCard booking={booking} />,
  reservations: (reservation) => <MyReservationCard reservation={reservation} />,
  hires: (hire) => <HireCard hire={hire} />,
  orders: (order) => <OrderCard order={order} />,
};

function NoneShown({ queries }) {
  const { t } = useTranslation();
  const unknown = queries.filter(({ data }) => data === undefined);
  if (unknown.length === 0) return <Text color="secondary">{t('jobs.noneOpen')}</Text>;
  return unknown.some(({ error }) => !error) ? <Loading /> : null;
}

/** Whatever the owner has under way, an emergency first. */
export function OpenJobs() {
  const { t } = useTranslation();
  const open = useOpenJobs();
  const queries = Object.values(open);
  const cards = Object.entries(CARDS).flatMap(([kind, card]) =>
    open[kind].items
      .slice(0, FEW_OF_A_KIND)
      .map((job) => <Fragment key={job.id}>{card(job)}</Fragment>),
  );
  return (
    <>
      <SectionTitle>{t('jobs.underWay')}</SectionTitle>
      <StaleNotice query={queries.find(({ error }) => error)} />
      {cards.length > 0 ? cards : <NoneShown queries={queries} />}
    </>
  );
}
