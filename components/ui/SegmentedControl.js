import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, sizes, space } from '../../constants/theme';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Segments that do not fit, as with large text, go on a second line. */
export function SegmentedControl({ options, value, onChange, label }) {
  return (
    <View role="tablist" aria-label={label} style={styles.segments}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="caption" color={selected ? 'ink' : 'secondary'} style={styles.label}>
                {option.label}
              </Text>
              {option.count > 0 && <CountBadge count={option.count} active={selected} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, minHeight: sizes.touch, paddingVertical: space.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.md,
  },
  selected: { backgroundColor: colors.card },
  label: { fontFamily: fonts.heavy },
});
