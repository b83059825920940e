import createIconSet from '@expo/vector-icons/createIconSet';
import { colors } from '../../constants/theme';
import { fontFiles } from '../../utils/fonts';

const glyphs = require('../../assets/fonts/Ionicons.json');

const Ionicons = createIconSet(glyphs, 'Ionicons', fontFiles.Ionicons);

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'ink', style }) {
  // For a name that lint cannot see: a logged error fails the browser tests and the tour.
  if (!(name in glyphs)) console.error(`Add "${name}" to constants/icons.js.`);
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
