import { useTranslation } from 'react-i18next';
import { costPerKm, costsByMonth, startOfLastTwelveMonths } from '../../../domain/history/costs.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { MonthChart } from './MonthChart';

export function CostCard({ history: { records, vehicleRecords }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const months = costsByMonth(records, today);
  const total = format.money(months.reduce((sum, { totalTzs }) => sum + totalTzs, 0));
  const rate =
    vehicleRecords.length === 1 && costPerKm(vehicleRecords[0], startOfLastTwelveMonths(today));
  return (
    <Card {...(onPress && { onPress, label: t('history.costs.open', { total }) })}>
      <Column gap="xs">
        <Row between>
          <Text variant="overline">{t('history.costs.lastYear')}</Text>
          {onPress && <Icon name="chevron-forward" size={16} color="secondary" />}
        </Row>
        <Row between wrap>
          <Text variant="title">{total}</Text>
          {rate ? (
            <Text variant="caption">{t('history.costs.perKm', { cost: format.money(rate) })}</Text>
          ) : null}
        </Row>
      </Column>
      <MonthChart months={months} />
    </Card>
  );
}
