import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../constants/theme';

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'ink', style }) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
