import { useImperativeHandle } from 'react';
import { View } from 'react-native';

const camera = { animateToRegion() {}, animateCamera() {}, fitToCoordinates() {} };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  return <View testID="map" {...props} />;
}

export const Marker = (props) => <View testID="map-marker" {...props} />;
