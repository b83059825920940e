import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenJobs } from '../../../hooks/owner/useOpenJobs';
import { EmergencyCard } from '../../emergencies/EmergencyCard';
import { HireCard } from '../../drivers/HireCard';
import { OrderCard } from '../../parts/OrderCard';
import { Loading } from '../../ui/Loading';
import { Notice } from '../../ui/Notice';
import { StaleNotice } from '../../ui/QueryState';
import { SectionTitle } from '../../ui/SectionTitle';
import { BookingCard } from '../bookings/BookingCard';
import { MyReservationCard } from '../parking/MyReservationCard';

// The rest are in each kind's own list.
const FEW_OF_A_KIND = 3;

const KINDS = [
  ['emergencies', 'providers.role.responder', (job) => <EmergencyCard request={job} as="owner" />],
  ['bookings', 'providers.role.garage', (job) => <BookingCard booking={job} />],
  ['reservations', 'providers.role.yard', (job) => <MyReservationCard reservation={job} />],
  ['hires', 'providers.role.driver', (job) => <HireCard hire={job} />],
  ['orders', 'parts.shop', (job) => <OrderCard order={job} />],
];

function NoneShown({ queries }) {
  const { t } = useTranslation();
  const unknown = queries.filter(({ data }) => data === undefined);
  if (unknown.length === 0) return <Notice tone="neutral" message={t('jobs.noneOpen')} />;
  return unknown.some(({ error }) => !error) ? <Loading /> : null;
}

/** Whatever the owner has under way, an emergency first. */
export function OpenJobs() {
  const { t } = useTranslation();
  const open = useOpenJobs();
  const queries = Object.values(open);
  const shown = KINDS.filter(([kind]) => open[kind].items.length > 0);
  return (
    <>
      <StaleNotice query={queries.find(({ error }) => error)} />
      {shown.length === 0 && <NoneShown queries={queries} />}
      {shown.map(([kind, title, card]) => (
        <Fragment key={kind}>
          <SectionTitle>{t(title)}</SectionTitle>
          {open[kind].items.slice(0, FEW_OF_A_KIND).map((job) => (
            <Fragment key={job.id}>{card(job)}</Fragment>
          ))}
        </Fragment>
      ))}
    </>
  );
}
