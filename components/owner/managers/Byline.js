import { useByline } from '../../../hooks/usePeople';
import { Text } from '../../ui/Text';

/** Who made an entry and who last changed it; nothing where one person keeps the record. */
export function Byline({ entry }) {
  const line = useByline(entry.vehicleId ?? entry.id)(entry);
  return line ? <Text variant="caption">{line}</Text> : null;
}
