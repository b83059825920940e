import { useTranslation } from 'react-i18next';
import { hirePrice } from '../../domain/drivers/hire.js';
import { useFormat } from '../../hooks/useFormat';
import { DetailRow } from '../ui/DetailRow';
import { Text } from '../ui/Text';

/** The total and how it comes about. */
export function HirePrice({ period, dailyRateTzs }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { days, priceTzs } = hirePrice(period, dailyRateTzs);
  const label = t('hires.daysAt', { count: days, rate: format.money(dailyRateTzs) });
  return (
    <>
      <Text variant="caption">{label}</Text>
      <DetailRow total label={t('payments.total')} value={format.money(priceTzs)} />
    </>
  );
}
