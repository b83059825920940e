import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { useSurface } from './layout';
import { Touchable } from './Touchable';

export function IconButton({ icon, color, filled, badge, style, ...rest }) {
  const onDark = useSurface() === 'dark';
  const fill = filled && { backgroundColor: onDark ? colors.inkRaised : colors.track };
  return (
    <Touchable repeats style={[styles.button, fill, style]} {...rest}>
      <Icon name={icon} size={22} color={color ?? (onDark ? 'onInk' : 'ink')} />
      {badge > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badge} active />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', top: 0, right: 0 },
});
