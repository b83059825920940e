import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../constants/theme';
import { formatPlate } from '../../../domain/plate.js';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { destinationOf } from '../reminders/ReminderRow';

function destinationOfCell({ id, column, state, paper, reminder, isRenewable }, vehicleId) {
  if (reminder) return destinationOf(reminder);
  if (column === 'licence') return ['AssignmentForm', { vehicleId, id }];
  if (state === 'missing') {
    const { type, preset } = paper;
    return ['DocumentForm', { vehicleId, type, ...(preset && { preset }) }];
  }
  if (isRenewable) return ['DocumentForm', { renewId: paper.id }];
  return [state === 'undated' ? 'DocumentForm' : 'DocumentDetail', { documentId: paper.id }];
}

/** A date that opens its renewal. It is `named` where no heading says what it is. */
export function DeadlineCell({ cell, vehicle, words, named, style }) {
  const navigation = useNavigation();
  const { label, tone } = words.cell(cell);
  const name = words.name(cell);
  return (
    <Touchable
      label={`${name}, ${formatPlate(vehicle.plate)}: ${label}`}
      onPress={() => navigation.navigate(...destinationOfCell(cell, vehicle.id))}
      style={[styles.cell, style]}
    >
      {named ? <Text variant="caption">{name}</Text> : null}
      {tone ? (
        <Pill label={label} tone={tone} />
      ) : (
        <Text color={cell.state === 'missing' ? 'accentText' : 'ink'}>{label}</Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ cell: { minHeight: sizes.touch, justifyContent: 'center' } });
