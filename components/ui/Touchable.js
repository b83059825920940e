import { useId } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { oncePerTap } from '../../utils/doubleTap.js';

// A browser gives the space bar to buttons alone, but chips, tabs and switches need it too.
function pressOnSpace(event) {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/**
 * The base of everything that is tapped: it has a role, shows that it is pressed, and takes a double
 * tap as one. A control that `repeats`, such as a stepper's, takes every tap while its label stays.
 */
export function Touchable({ role = 'button', label, disabled, repeats, onPress, style, ...rest }) {
  const id = useId();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={Boolean(disabled)}
      onPress={oncePerTap(onPress, repeats && `${id} ${label}`)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
