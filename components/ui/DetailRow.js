import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';

export function DetailRow({ label, value, total, children }) {
  return (
    <Row between gap="md">
      <Text variant={total ? 'overline' : 'body'} color="secondary" style={styles.label}>
        {label}
      </Text>
      {children ?? (
        <Text variant={total ? 'title' : 'strong'} align="right" style={styles.value}>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '55%' }, value: { flex: 1 } });
