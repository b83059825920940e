import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenJobs } from '../../../hooks/owner/useOpenJobs';
import { EmergencyCard } from '../../emergencies/EmergencyCard';
import { HireCard } from '../../drivers/HireCard';
import { OrderCard } from '../../parts/OrderCard';
import { Button } from '../../ui/Button';
import { Loading } from '../../ui/Loading';
import { Notice } from '../../ui/Notice';
import { StaleNotice } from '../../ui/QueryState';
import { SectionTitle } from '../../ui/SectionTitle';
import { BookingCard } from '../bookings/BookingCard';
import { MyReservationCard } from '../parking/MyReservationCard';

const FEW_OF_A_KIND = 3;

const KINDS = [
  ['emergencies', 'providers.role.responder', (job) => <EmergencyCard request={job} as="owner" />],
  ['bookings', 'providers.role.garage', (job) => <BookingCard booking={job} />],
  ['reservations', 'providers.role.yard', (job) => <MyReservationCard reservation={job} />],
  ['hires', 'providers.role.driver', (job) => <HireCard hire={job} />],
  ['orders', 'parts.shop', (job) => <OrderCard order={job} />],
  ['unpaid', 'jobs.unpaid', (job) => <OrderCard order={job} />],
];

function NoneShown({ queries }) {
  const { t } = useTranslation();
  const unknown = queries.filter(({ data }) => data === undefined);
  if (unknown.length === 0) return <Notice tone="neutral" message={t('jobs.noneOpen')} />;
  return unknown.some(({ error }) => !error) ? <Loading /> : null;
}

function JobsOfKind({ query: { items, hasNextPage, loadMore }, title, card }) {
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? items : items.slice(0, FEW_OF_A_KIND);
  const hidden = items.length - shown.length;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {shown.map((job) => (
        <Fragment key={job.id}>{card(job)}</Fragment>
      ))}
      {hidden > 0 && (
        <Button
          variant="quiet"
          label={t('jobs.showMore', { hidden })}
          onPress={() => setIsWhole(true)}
        />
      )}
      {hidden === 0 && hasNextPage && (
        <Button variant="quiet" label={t('common.loadMore')} onPress={loadMore} />
      )}
    </>
  );
}

/** Whatever the owner has under way, an emergency first. */
export function OpenJobs() {
  const { t } = useTranslation();
  const open = useOpenJobs();
  const queries = Object.values(open);
  const [oldest] = queries
    .filter(({ data }) => data)
    .sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt);
  const shown = KINDS.filter(([kind]) => open[kind].items.length > 0);
  return (
    <>
      <StaleNotice query={queries.find(({ error }) => error) ?? oldest} />
      {shown.length === 0 && <NoneShown queries={queries} />}
      {shown.map(([kind, title, card]) => (
        <JobsOfKind key={kind} query={open[kind]} title={t(title)} card={card} />
      ))}
    </>
  );
}
