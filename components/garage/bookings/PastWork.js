import { useTranslation } from 'react-i18next';
import { serviceLabel } from '../../../domain/garages/services.js';
import { usePastWork } from '../../../hooks/garage/useBookings';
import { useFormat } from '../../../hooks/useFormat';
import { isProvider } from '../../jobs/parties';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

export function WorkList({ items, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card list>
      {children}
      {items.map((work) => {
        const title = serviceLabel(work.serviceName, t);
        return (
          <ListRow
            key={work.id}
            title={title}
            subtitle={[format.date(work.date), format.km(work.odometerKm)]
              .filter(Boolean)
              .join(' · ')}
            right={format.money(work.costTzs)}
          >
            {work.description === title ? null : <Text>{work.description}</Text>}
          </ListRow>
        );
      })}
    </Card>
  );
}

export function PastWork({ booking }) {
  const { t } = useTranslation();
  const query = usePastWork(booking.id);
  const context = isProvider(booking) ? undefined : 'mechanic';
  return (
    <>
      <SectionTitle>{t('bookings.garage.pastWork')}</SectionTitle>
      <QueryState query={query}>
        <WorkList items={query.items}>
          {query.items.length === 0 && (
            <Text color="secondary">{t('bookings.garage.noPastWork', { context })}</Text>
          )}
        </WorkList>
      </QueryState>
    </>
  );
}
