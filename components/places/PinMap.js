import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { colors, radii } from '../../constants/theme';

const MIN_SPAN_DEGREES = 0.01;
const MARGIN = 1.4;

/** Android's map crashes without the operator's own key. */
export const hasMap = Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasMapsKey);

/** Whether the map shows streets, so that placing a pin on it means something. */
export const hasStreets = hasMap;

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function regionAround(points) {
  const extent = (values) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.min(120, Math.max(MIN_SPAN_DEGREES, (high - low) * MARGIN))];
  };
  const [latitude, latitudeDelta] = extent(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = extent(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/**
 * `pins` are `{ id, lat, lng, label }`, and `origin` is the viewer's `{ lat, lng }`. It frames them
 * when mounted, so give it a `key` to frame again. `onPick` gets the position of a tap on the streets.
 */
export function PinMap({ pins, origin, originLabel, selectedId, onSelect, onPick, height = 300 }) {
  const points = origin ? [origin, ...pins] : pins;
  if (!hasMap || points.length === 0) return null;
  const pick = ({ nativeEvent: { coordinate } }) =>
    onPick({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        style={StyleSheet.absoluteFill}
        initialRegion={regionAround(points)}
        toolbarEnabled={false}
        onPress={onPick && pick}
      >
        {origin ? (
          <Marker coordinate={coordinateOf(origin)} title={originLabel} pinColor="blue" />
        ) : null}
        {pins.map((pin) => (
          <Marker
            key={pin.id}
            coordinate={coordinateOf(pin)}
            title={pin.label}
            pinColor={colors.accent}
            zIndex={pin.id === selectedId ? 1 : 0}
            stopPropagation
            onPress={() => onSelect?.(pin.id)}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.card, overflow: 'hidden' } });
