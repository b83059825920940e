import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

/** A value that has no room beside its label goes under it, so that an amount stays whole. */
export function DetailRow({ label, value, total, children }) {
  return (
    <Row between wrap style={styles.row}>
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

const styles = StyleSheet.create({
  row: { columnGap: space.md, rowGap: 0 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
