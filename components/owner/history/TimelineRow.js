import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SyncBadge } from '../sync/SyncBadge';
import { ConfirmedMark } from './ConfirmedMark';
import { RecordSummary } from './RecordSummary';

export function TimelineRow({ record, vehicle, showsPlate, startsYear, endsYear }) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <View>
      {startsYear && (
        <Text variant="overline" role="heading" style={styles.year}>
          {record.date.slice(0, 4)}
        </Text>
      )}
      <View style={[styles.card, startsYear && styles.top, endsYear && styles.bottom]}>
        {!startsYear && <Divider />}
        <Touchable
          style={styles.row}
          onPress={() => navigation.navigate('ServiceRecord', { id: record.id })}
        >
          <RecordSummary record={record} detail={showsPlate && format.plate(vehicle.plate)} />
          <ConfirmedMark record={record} vehicle={vehicle} lines={2} />
          <SyncBadge recordId={record.id} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  year: { marginTop: space.lg, marginBottom: space.sm, marginLeft: space.xs },
  card: { backgroundColor: colors.card, paddingHorizontal: space.lg },
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { gap: space.xs, paddingVertical: space.md },
});
