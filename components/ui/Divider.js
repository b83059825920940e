import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';

export function Divider({ dashed }) {
  if (!dashed) return <View style={styles.solid} />;
  // Phones dash a border only when all four sides have one, so three of them are clipped.
  return (
    <View style={styles.clip}>
      <View style={styles.dashes} />
    </View>
  );
}

const styles = StyleSheet.create({
  solid: { height: 1, backgroundColor: colors.track },
  clip: { height: 1, overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.line },
});
