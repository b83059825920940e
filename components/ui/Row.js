import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

export function Row({ gap = 'sm', between, wrap, align = 'center', style, ...rest }) {
  const layout = { gap: space[gap], alignItems: align };
  return (
    <View
      style={[styles.row, layout, between && styles.between, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
