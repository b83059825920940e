import { useTranslation } from 'react-i18next';
import { PAYMENT_METHODS } from '../../domain/providers/payments.js';
import { useTakings } from '../../hooks/jobs/usePayments';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { QueryState } from '../ui/QueryState';

/** A day's sums, to count the cash box against. */
export function Takings({ role, date }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <QueryState query={useTakings(role, date)}>
      {({ totalTzs, byMethod }) => (
        <Card role="group" aria-label={t('parking.yard.takings')}>
          {PAYMENT_METHODS.map((method) => (
            <DetailRow
              key={method}
              label={t(`payments.method.${method}`)}
              value={format.money(byMethod[method])}
            />
          ))}
          <Divider />
          <DetailRow total label={t('payments.total')} value={format.money(totalTzs)} />
        </Card>
      )}
    </QueryState>
  );
}
