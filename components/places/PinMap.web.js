// The web has no map tiles: the pins are plotted to scale, with north at the top.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../constants/theme';
import { EARTH_RADIUS_KM, formatDistance, toRadians } from '../../domain/geo.js';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const hasMap = true;
export const hasStreets = false;

const EDGE = 44;
const MIN_SPAN_KM = 1;
const SCALE_BAR = 72;

/** Places a point's 48 dp box in a plot of this size that holds all `points`. */
function projectionOf(points, width, height) {
  const squeeze = Math.cos(toRadians(points[0].lat));
  const east = ({ lng }) => toRadians(lng) * EARTH_RADIUS_KM * squeeze;
  const south = ({ lat }) => -toRadians(lat) * EARTH_RADIUS_KM;
  const extent = (values) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, span: Math.max(MIN_SPAN_KM, high - low) };
  };
  const [across, down] = [extent(points.map(east)), extent(points.map(south))];
  const perKm = Math.min((width - 2 * EDGE) / across.span, (height - 2 * EDGE) / down.span);
  return {
    perKm,
    at: (point) => ({
      left: (width - sizes.touch) / 2 + (east(point) - across.middle) * perKm,
      top: (height - sizes.touch) / 2 + (south(point) - down.middle) * perKm,
    }),
  };
}

function Pin({ pin, number, selected, onSelect, style }) {
  const dot = (
    <View style={[styles.dot, selected && styles.selectedDot]}>
      <Text variant="strong" color={selected ? 'onInk' : 'ink'}>
        {number}
      </Text>
    </View>
  );
  const box = [styles.pin, selected && styles.onTop, style];
  return onSelect ? (
    <Touchable
      label={pin.label}
      aria-pressed={selected}
      onPress={() => onSelect(pin.id)}
      style={box}
    >
      {dot}
    </Touchable>
  ) : (
    <View role="img" aria-label={pin.label} style={box}>
      {dot}
    </View>
  );
}

export function PinMap({ pins, origin, originLabel, selectedId, onSelect, height = 300 }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const points = origin ? [origin, ...pins] : pins;
  if (points.length === 0) return null;
  const plot = width > 2 * EDGE && projectionOf(points, width, height);
  return (
    <View
      role="group"
      aria-label={t('places.plot')}
      style={[styles.plot, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Text variant="small" color="secondary" style={styles.north}>
        {t('places.north')}
      </Text>
      {plot ? (
        <>
          <View style={styles.scale}>
            <Text variant="small" color="secondary" align="center">
              {formatDistance(SCALE_BAR / plot.perKm)}
            </Text>
          </View>
          {origin ? (
            <View
              role="img"
              aria-label={originLabel ?? t('places.you')}
              style={[styles.pin, plot.at(origin)]}
            >
              <Icon name="locate" size={44} color="secondary" />
            </View>
          ) : null}
          {pins.map((pin, index) => (
            <Pin
              key={pin.id}
              pin={pin}
              number={index + 1}
              selected={pin.id === selectedId}
              onSelect={onSelect}
              style={plot.at(pin)}
            />
          ))}
        </>
      ) : null}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };
const styles = StyleSheet.create({
  plot: { backgroundColor: colors.card, borderRadius: radii.card, ...shadows.card },
  north: { position: 'absolute', top: space.md, left: space.lg },
  scale: {
    position: 'absolute',
    bottom: space.md,
    left: space.lg,
    width: SCALE_BAR,
    borderBottomWidth: 2,
    borderColor: colors.secondary,
  },
  pin: { position: 'absolute', width: sizes.touch, height: sizes.touch, ...centred },
  onTop: { zIndex: 1 },
  dot: {
    width: 30,
    height: 30,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
    ...centred,
  },
  selectedDot: { width: 38, height: 38, backgroundColor: colors.ink },
});
