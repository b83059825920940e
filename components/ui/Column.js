import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

export function Column({ gap = 'md', grow, style, ...rest }) {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

const styles = StyleSheet.create({ grow: { flex: 1, minWidth: 0 } });
