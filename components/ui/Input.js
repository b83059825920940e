import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, sizes, space } from '../../constants/theme';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Surface } from './layout';
import { Text } from './Text';

const KEYPADS = {
  number: { inputMode: 'numeric' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
};

/** A labelled text box that belongs to no form. */
export function Input({
  as: Box = TextInput,
  label,
  hideLabel,
  hint,
  error,
  keypad,
  icon,
  prefix,
  suffix,
  right,
  below,
  grow,
  basis,
  onFocus,
  onBlur,
  style,
  ...rest
}) {
  const [focused, setFocused] = useState(false);
  const noteFocus = (hasFocus, listener) => (event) => {
    setFocused(hasFocus);
    listener?.(event);
  };
  return (
    <FieldFrame
      label={hideLabel ? null : label}
      hint={hint}
      error={error}
      grow={grow}
      basis={basis}
      below={below}
    >
      <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        {icon ? <Icon name={icon} color="secondary" style={styles.before} /> : null}
        {prefix ? (
          <Text color="secondary" style={styles.before}>
            {prefix}
          </Text>
        ) : null}
        <Box
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={1.6}
          onFocus={noteFocus(true, onFocus)}
          onBlur={noteFocus(false, onBlur)}
          style={[
            styles.input,
            !rest.value && styles.empty,
            (icon || prefix) && styles.afterPrefix,
            right && styles.beforeButton,
            rest.multiline && styles.multiline,
            style,
          ]}
          {...KEYPADS[keypad]}
          {...rest}
        />
        {suffix ? (
          <Text color="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        <Surface value="card">{right}</Surface>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
  // Below 16, Safari on a phone zooms the page when a field takes focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: 14,
    color: colors.ink,
    fontFamily: fonts.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  empty: { fontFamily: fonts.regular },
  before: { marginLeft: 14 },
  afterPrefix: { paddingLeft: space.sm },
  beforeButton: { paddingRight: 0 },
  suffix: { marginRight: 14 },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
