import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Row } from './Row';

/** Columns on a laptop, one under the other on a phone. For a `wide` screen. */
export function SideBySide({ children }) {
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <View style={styles.side}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: space.md },
});
