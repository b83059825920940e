import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { Text } from './Text';

export function CountBadge({ count, active }) {
  return (
    <View style={[styles.badge, active && styles.active]}>
      <Text variant="small" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  active: { backgroundColor: colors.accent },
});
