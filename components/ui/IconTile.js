import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent', size = 42 }) {
  const { text, tint } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 3, backgroundColor: tint };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
