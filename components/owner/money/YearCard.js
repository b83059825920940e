import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { costPerKm, costsByMonth, startOfLastTwelveMonths } from '../../../domain/history/costs.js';
import { sumsOf } from '../../../domain/money/ledger.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { DetailRow } from '../../ui/DetailRow';
import { Text } from '../../ui/Text';
import { MonthChart } from '../history/MonthChart';

export const YearCard = memo(function YearCard({ lines, vehicleRecords, hasIncome }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const since = startOfLastTwelveMonths(today);
  const { incomeTzs, costTzs, netTzs } = sumsOf(lines.filter(({ date }) => date >= since));
  const rate = vehicleRecords.length === 1 && costPerKm(vehicleRecords[0], since);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline">{t('money.yearCosts')}</Text>
        <Text variant="title">{format.money(costTzs)}</Text>
      </Column>
      <MonthChart months={costsByMonth(lines, today)} />
      {rate ? (
        <DetailRow
          label={t('money.perKm')}
          value={t('history.costs.perKm', { cost: format.money(rate) })}
        />
      ) : null}
      {hasIncome && <DetailRow label={t('money.handedIn')} value={format.money(incomeTzs)} />}
      {hasIncome && <DetailRow label={t('money.yearLeft')} value={format.money(netTzs)} />}
    </Card>
  );
});
