import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import { showError } from '../../context/dialogs';
import { Icon } from './Icon';
import { useSurface } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  accent: { fill: colors.accent, text: colors.ink },
  dark: { fill: colors.ink, text: colors.onInk },
  quiet: { fill: colors.page, text: colors.ink, page: { fill: colors.track } },
  danger: { fill: colors.badTint, text: colors.bad },
  emergency: { fill: colors.emergency, text: colors.onInk },
  link: { fill: 'transparent', text: colors.accentText },
  onDark: { fill: colors.inkRaised, text: colors.onInk },
};

/** Runs one press at a time, and shows the error of an action that fails. */
function useSinglePress(onPress) {
  const running = useRef(false);
  const [waiting, setWaiting] = useState(false);

  async function press() {
    if (running.current) return;
    try {
      const outcome = onPress?.();
      if (!outcome?.then) return;
      running.current = true;
      setWaiting(true);
      await outcome;
    } catch (error) {
      showError(error);
    }
    running.current = false;
    setWaiting(false);
  }
  return [press, waiting];
}

export function Button({
  label,
  icon,
  variant = 'accent',
  busy,
  disabled,
  grow,
  onPress,
  style,
  ...rest
}) {
  const [press, waiting] = useSinglePress(onPress);
  const { fill, text } = { ...VARIANTS[variant], ...VARIANTS[variant][useSurface()] };
  const working = Boolean(busy || waiting);
  return (
    <Touchable
      label={label}
      aria-busy={working}
      disabled={disabled || working}
      onPress={() => void press()}
      style={[styles.button, { backgroundColor: fill }, grow && styles.grow, style]}
      {...rest}
    >
      {working && <ActivityIndicator aria-hidden size="small" color={text} />}
      {icon && !working ? <Icon name={icon} size={18} color={text} /> : null}
      <Text variant="strong" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  grow: { flex: 1, alignSelf: 'stretch', paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
