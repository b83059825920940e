import createIconSet from '@expo/vector-icons/createIconSet';
import { colors } from '../../constants/theme';
import { fontFiles } from '../../utils/fonts';

const iconsInUse = require('../../assets/fonts/Ionicons.json');

const Ionicons = createIconSet(iconsInUse, 'Ionicons', fontFiles.Ionicons);

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'ink', style }) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
