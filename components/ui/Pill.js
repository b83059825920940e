import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral', icon, style }) {
  const { text, tint } = tones[tone];
  // The outer row keeps the pill as small as its words, in a row and in a column alike.
  return (
    <View style={[styles.holder, style]}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {icon ? (
          <Icon name={icon} size={13} color={text} />
        ) : (
          <View style={[styles.dot, { backgroundColor: text }]} />
        )}
        <Text variant="small" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: space.xs,
    borderRadius: radii.tile,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
