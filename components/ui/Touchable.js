import { Platform, Pressable, StyleSheet } from 'react-native';

// A browser gives the space bar to buttons alone, but chips, tabs and switches need it too.
function pressOnSpace(event) {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** The base of everything that is tapped: it has a role and shows that it is pressed. */
export function Touchable({ role = 'button', label, disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={Boolean(disabled)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
