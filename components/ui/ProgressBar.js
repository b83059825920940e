import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../constants/theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, tone = 'accent', label }) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: radii.pill },
});
