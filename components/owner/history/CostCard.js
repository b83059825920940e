import { useTranslation } from 'react-i18next';
import { costsByMonth } from '../../../domain/history/costs.js';
import { isSincePurchase } from '../../../domain/money/ledger.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { MonthChart } from './MonthChart';

/** What services cost. It leads to Money, which has every other cost too. */
export function CostCard({ history: { records, vehicles }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const own = records.filter((record) => isSincePurchase(vehicles.get(record.vehicleId), record));
  const months = costsByMonth(own, today);
  const total = format.money(months.reduce((sum, { totalTzs }) => sum + totalTzs, 0));
  return (
    <Card {...(onPress && { onPress, label: t('history.costs.open', { total }) })}>
      <Column gap="xs">
        <Row between>
          <Text variant="overline">{t('history.costs.lastYear')}</Text>
          {onPress && <Icon name="chevron-forward" size={16} color="secondary" />}
        </Row>
        <Text variant="title">{total}</Text>
      </Column>
      <MonthChart months={months} />
    </Card>
  );
}
