import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../../constants/theme';
import { formatPlate } from '../../../domain/plate.js';
import { makeAndModel, vehicleLine } from '../../../domain/vehicleName.js';
import { useFleetWords } from '../../../hooks/owner/useFleetWords';
import { Card } from '../../ui/Card';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SyncStatePill } from '../sync/SyncStatePill';
import { BodyIcon } from '../vehicles/BodyIcon';
import { cellsIn } from './columns';
import { DeadlineCell } from './DeadlineCell';
import { ResultCell } from './ResultCell';

function Vehicle({ vehicle, syncState }) {
  const navigation = useNavigation();
  const name = makeAndModel(vehicle);
  return (
    <Touchable
      label={vehicleLine(vehicle)}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      style={styles.vehicle}
    >
      <Plate plate={vehicle.plate} />
      <BodyIcon vehicle={vehicle} />
      <View style={styles.name}>
        {name ? <Text numberOfLines={2}>{name}</Text> : null}
        {syncState ? <SyncStatePill state={syncState} /> : null}
      </View>
    </Touchable>
  );
}

function Driver({ row: { vehicle, driver }, named, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heading = t('fleet.column.driver');
  const name = driver?.name ?? t('fleet.cell.missing');
  const open = () =>
    driver
      ? navigation.navigate('Assignment', { id: driver.id })
      : navigation.navigate('AssignmentForm', { vehicleId: vehicle.id });
  return (
    <Touchable
      label={`${heading}, ${formatPlate(vehicle.plate)}: ${name}`}
      onPress={open}
      style={[styles.cell, style]}
    >
      {named ? <Text variant="caption">{heading}</Text> : null}
      <Text numberOfLines={2} color={driver ? 'ink' : 'accentText'}>
        {name}
      </Text>
    </Touchable>
  );
}

export function TableHead({ columns }) {
  const { t } = useTranslation();
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {['vehicle', 'driver', ...columns, 'result'].map((name) => (
        <View
          key={name}
          role="columnheader"
          style={name === 'vehicle' ? styles.first : styles.column}
        >
          <Text variant="overline">{t(`fleet.column.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}

export const TableRow = memo(function TableRow({ row, columns, syncState, isLast }) {
  const words = useFleetWords();
  const shared = { vehicle: row.vehicle, words };
  return (
    <View role="row" style={[styles.row, styles.ruled, isLast && styles.last]}>
      <View role="rowheader" style={styles.first}>
        <Vehicle vehicle={row.vehicle} syncState={syncState} />
      </View>
      <View role="cell" style={styles.column}>
        <Driver row={row} />
      </View>
      {columns.map((name) => (
        <View key={name} role="cell" style={styles.column}>
          {cellsIn(row, name).map((cell) => (
            <DeadlineCell key={cell.id} cell={cell} named={name === 'other'} {...shared} />
          ))}
        </View>
      ))}
      <View role="cell" style={styles.column}>
        <ResultCell vehicle={row.vehicle} style={styles.cell} />
      </View>
    </View>
  );
});

/** The same row on a phone. */
export const RowCard = memo(function RowCard({ row, columns, syncState }) {
  const shared = { vehicle: row.vehicle, words: useFleetWords(), style: styles.half };
  return (
    <Card role="group" aria-label={formatPlate(row.vehicle.plate)} style={styles.card}>
      <Vehicle vehicle={row.vehicle} syncState={syncState} />
      <View style={styles.halves}>
        {columns
          .flatMap((name) => cellsIn(row, name))
          .map((cell) => (
            <DeadlineCell named key={cell.id} cell={cell} {...shared} />
          ))}
        <Driver named row={row} style={styles.half} />
        <ResultCell named vehicle={row.vehicle} style={[styles.cell, styles.half]} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
  },
  head: {
    paddingVertical: space.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  ruled: { paddingVertical: 2, borderTopWidth: 1, borderTopColor: colors.track },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  first: { width: 280 },
  column: { flex: 1 },
  vehicle: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  cell: { minHeight: sizes.touch, justifyContent: 'center' },
  card: { gap: 0, paddingVertical: space.sm },
  halves: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { width: '50%', paddingRight: space.xs },
});
