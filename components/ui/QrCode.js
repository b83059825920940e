import { StyleSheet, View } from 'react-native';
import { encode } from 'uqr';
import { colors } from '../../constants/theme';

// A whole number of points, so that no gap shows between two rows.
const CELL = 5;

/** Each stretch of dark cells in a row, as the place of one bar. */
const barsOf = (data) =>
  data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(({ 0: cells, index }) => ({
      top: y * CELL,
      left: index * CELL,
      width: cells.length * CELL,
    })),
  );

export function QrCode({ text, label }) {
  const { data, size } = encode(text, { border: 4 });
  const side = size * CELL;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.code, { width: side, height: side }]}
    >
      {barsOf(data).map((place) => (
        <View key={`${place.top} ${place.left}`} style={[styles.bar, place]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', backgroundColor: colors.card },
  bar: { position: 'absolute', height: CELL, backgroundColor: colors.ink },
});
