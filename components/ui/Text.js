import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, fonts } from '../../constants/theme';

/** `color` is a name from the theme's colours. */
export function Text({ variant = 'body', color, align, style, ...rest }) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      style={[
        styles.base,
        styles[variant],
        color && { color: colors[color] ?? color },
        align && { textAlign: align },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // The width makes a number too long for its line wrap, where it would leave the screen.
  base: { maxWidth: '100%', color: colors.ink, fontFamily: fonts.medium },
  display: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.heavy, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.heavy, fontSize: 14, lineHeight: 20 },
  body: { fontSize: 14, lineHeight: 20 },
  paragraph: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { color: colors.secondary, fontSize: 12, lineHeight: 17 },
  small: { fontFamily: fonts.heavy, fontSize: 11, lineHeight: 15 },
  overline: {
    color: colors.secondary,
    fontFamily: fonts.heavy,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});
