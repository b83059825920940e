import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../constants/theme';
import { Divider } from './Divider';
import { Surface } from './layout';
import { Touchable } from './Touchable';

const withRules = (children) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

export function Card({ list, inset, style, children, ...rest }) {
  const Box = rest.onPress ? Touchable : View;
  return (
    <Box
      style={[styles.box, inset ? styles.inset : styles.raised, list && styles.list, style]}
      {...rest}
    >
      <Surface value="card">{list ? withRules(children) : children}</Surface>
    </Box>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.md, padding: space.lg },
  raised: { backgroundColor: colors.card, borderRadius: radii.card, ...shadows.card },
  inset: { backgroundColor: colors.inset, borderRadius: radii.control },
  list: { gap: 10, paddingVertical: space.md },
});
