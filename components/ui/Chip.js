import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import { Icon } from './Icon';
import { useSurface } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RESTING = {
  page: { fill: colors.track, text: colors.ink },
  card: { fill: colors.page, text: colors.ink },
  dark: { fill: colors.inkRaised, text: colors.onInk },
};
const SELECTED = { fill: colors.accent, text: colors.ink };

export function Chip({ label, icon, selected, role = 'button', style, ...rest }) {
  const surface = useSurface();
  const { fill, text } = selected ? SELECTED : RESTING[surface];
  const shownIcon = selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      label={label}
      {...(role !== 'button' && { 'aria-checked': Boolean(selected) })}
      style={[styles.chip, { backgroundColor: fill }, style]}
      {...rest}
    >
      {shownIcon ? <Icon name={shownIcon} size={16} color={text} /> : null}
      <Text variant={selected ? 'strong' : 'body'} color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
