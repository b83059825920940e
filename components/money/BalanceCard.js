import { useTranslation } from 'react-i18next';
import { mkatabaText, rateText } from '../../domain/money/statement.js';
import { may } from '../../domain/records/access.js';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** What a driver owes, drawn alike for them and for the owner. */
export function BalanceCard({ record, turn, balance, onPress, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rate, owedTzs, daysBehind, isDueToday, mkataba } = balance;
  const state = ['ahead', 'even', 'owes'][Math.sign(owedTzs) + 1];
  const lateness = isDueToday ? t('hesabu.dueToday') : t('hesabu.behind', { count: daysBehind });
  return (
    <Card>
      <ListRow
        title={
          may(record.access, 'keep')
            ? t(`hesabu.${state}`, { name: turn.name })
            : t(`hesabu.own.${state}`)
        }
        subtitle={[rateText(rate, t), daysBehind > 0 && lateness].filter(Boolean).join(' · ')}
        right={owedTzs === 0 ? null : format.money(Math.abs(owedTzs))}
        onPress={onPress}
      />
      {mkataba && (
        <Column gap="xs">
          <ProgressBar
            tone="good"
            value={mkataba.paidTzs / mkataba.totalTzs}
            label={mkatabaText(mkataba, t)}
          />
          <Text variant="caption">{mkatabaText(mkataba, t)}</Text>
        </Column>
      )}
      {children}
    </Card>
  );
}
