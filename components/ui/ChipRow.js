import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Row } from './Row';

/** Chips that wrap, or with `scroll` stay on one line. */
export function ChipRow({ scroll, ...rest }) {
  if (!scroll) return <Row wrap {...rest} />;
  return (
    <ScrollView
      horizontal
      // A mouse with only a wheel needs the bar.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      <Row {...rest} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ line: { flexGrow: 0, flexShrink: 0 } });
