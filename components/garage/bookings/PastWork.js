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

export function PastWork({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePastWork(booking.id);
  const context = isProvider(booking) ? undefined : 'mechanic';
  return (
    <>
      <SectionTitle>{t('bookings.garage.pastWork')}</SectionTitle>
      <QueryState query={query}>
        <Card list>
          {query.items.length === 0 && (
            <Text color="secondary">{t('bookings.garage.noPastWork', { context })}</Text>
          )}
          {query.items.map((work) => (
            <ListRow
              key={work.id}
              title={serviceLabel(work.serviceName, t)}
              subtitle={`${format.date(work.date)} · ${format.km(work.odometerKm)}`}
              right={format.money(work.costTzs)}
            >
              <Text>{work.description}</Text>
            </ListRow>
          ))}
        </Card>
      </QueryState>
    </>
  );
}
