import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf, resultSince } from '../../../domain/money/ledger.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useRecordsStatus, useVehicleRecord } from '../../../hooks/useVehicleRecords';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** What a vehicle has left this month after its costs. It opens the vehicle's money. */
export function ResultCell({ vehicle, named, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const record = useVehicleRecord(vehicle.id);
  const { hasHistory } = useRecordsStatus();
  const from = `${monthOf(useToday())}-01`;
  const netTzs = useMemo(() => (record ? resultSince(record, from) : null), [record, from]);
  const heading = t('fleet.column.result');
  const result = hasHistory && netTzs !== null ? format.money(netTzs) : '–';
  return (
    <Touchable
      label={`${heading}, ${format.plate(vehicle.plate)}: ${result}`}
      onPress={() => navigation.navigate('AllMoney', { vehicleId: vehicle.id })}
      style={style}
    >
      {named ? <Text variant="caption">{heading}</Text> : null}
      <Text>{result}</Text>
    </Touchable>
  );
}
