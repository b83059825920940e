import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../../constants/theme';
import { Touchable } from '../../ui/Touchable';

/** A day or a time to choose. The chosen one has an outline as well as its colour. */
export function ChoiceTile({ selected, style, ...rest }) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.tile, selected && styles.selected, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.accent },
});
