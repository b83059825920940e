import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../../constants/theme';
import { monthName } from '../../../domain/formatDate.js';
import { sumsBy, sumsOf } from '../../../domain/money/ledger.js';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const Step = (props) =>
  props.onPress ? <IconButton color="ink" {...props} /> : <View style={styles.noStep} />;

export function MonthCard({ money: { month, monthLines, hasIncome, earlier, later } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { incomeTzs, costTzs, netTzs } = sumsOf(monthLines);
  const costs = sumsBy(monthLines, 'kind')
    .filter((row) => row.costTzs > 0)
    .sort((a, b) => b.costTzs - a.costTzs);
  return (
    <Card>
      <Row between style={styles.months}>
        <Step icon="chevron-back" label={t('money.earlier')} onPress={earlier} />
        <Text variant="overline" aria-live="polite">
          {`${monthName(Number(month.slice(5)), format.language)} ${month.slice(0, 4)}`}
        </Text>
        <Step icon="chevron-forward" label={t('money.later')} onPress={later} />
      </Row>
      <Column gap="xs">
        <Text variant="display">{format.money(hasIncome ? netTzs : costTzs)}</Text>
        <Text variant="caption">{hasIncome ? t('money.left') : t('money.spent')}</Text>
      </Column>
      <Divider dashed />
      {monthLines.length === 0 && <Text color="secondary">{t('money.nothing')}</Text>}
      {hasIncome && monthLines.length > 0 && (
        <DetailRow label={t('money.handedIn')} value={format.money(incomeTzs)} />
      )}
      {costs.map((row) => (
        <DetailRow
          key={row.key}
          label={t(`money.kind.${row.key}`)}
          value={format.money(hasIncome ? row.netTzs : row.costTzs)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  months: { margin: -space.md },
  noStep: { width: sizes.touch, height: sizes.touch },
});
