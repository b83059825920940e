import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

export function SectionTitle({ right, children }) {
  return (
    <Row style={styles.row}>
      <Text role="heading" aria-level={2} variant="overline" style={styles.title}>
        {children}
      </Text>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.xs, marginBottom: -space.xs, paddingHorizontal: space.xs },
  title: { flex: 1 },
});
