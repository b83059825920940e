import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function RecordSummary({ record, detail }) {
  const format = useFormat();
  const facts = [format.date(record.date), format.km(record.odometerKm), detail];
  return (
    <Column gap="xs">
      <Row align="flex-start">
        <Text variant="strong" numberOfLines={2} style={styles.description}>
          {record.description}
        </Text>
        <Text variant="strong">{format.money(record.costTzs)}</Text>
      </Row>
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ description: { flex: 1 } });
