import { StyleSheet, View } from 'react-native';

/** A local picture. The browser's own element draws it in one pass, where expo-image takes three. */
export function Picture({ uri, label = '', fit = 'contain', onLoad, style }) {
  const report = ({ target }) =>
    onLoad?.({ source: { width: target.naturalWidth, height: target.naturalHeight } });
  return (
    <View style={style}>
      <img
        key={uri}
        src={uri}
        alt={label}
        draggable={false}
        onLoad={report}
        style={{ ...StyleSheet.absoluteFillObject, width: '100%', height: '100%', objectFit: fit }}
      />
    </View>
  );
}
