import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';
import { HAND_IN } from '../../../domain/money/ledger.js';
import { useMoney } from '../../../hooks/money/useMoney';
import { useHistoryExport } from '../../../hooks/owner/useHistoryExport';
import { useFormat } from '../../../hooks/useFormat';
import { Balances } from '../../money/Balances';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { AllYears } from './AllYears';
import { FuelEconomy } from './FuelEconomy';
import { ImportButton } from './ImportButton';
import { MonthCard } from './MonthCard';
import { MonthEntries } from './MonthEntries';
import { WaitingHandIns } from './WaitingHandIns';
import { YearCard } from './YearCard';

function AddButtons({ vehicleId, hasIncome }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kinds = [...(hasIncome ? [HAND_IN] : []), 'fuel', 'any'];
  return (
    <Row wrap>
      {kinds.map((kind, index) => {
        const name = kind === 'any' ? t('money.cost') : t(`money.kind.${kind}`);
        return (
          <Button
            key={kind}
            variant={index === 0 ? 'accent' : 'quiet'}
            label={`+ ${name}`}
            aria-label={t('money.addOne', { name })}
            style={styles.add}
            onPress={() => navigation.navigate('MoneyForm', { vehicleId, kind })}
          />
        );
      })}
    </Row>
  );
}

function ExportButton({ vehicle }) {
  const { t } = useTranslation();
  const { hasUnsent, downloadMoney } = useHistoryExport(vehicle);
  return (
    <>
      <Button
        variant="quiet"
        icon="grid-outline"
        label={t('money.export')}
        onPress={downloadMoney}
      />
      {hasUnsent && <Text variant="caption">{t('history.export.unsent')}</Text>}
    </>
  );
}

/** What one vehicle earns and costs or, with no `vehicleId`, all the owner's. */
export function MoneyTab({ vehicleId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoney(vehicleId);
  const { vehicleRecords, vehicles, hasIncome, lines } = money;
  const only = vehicleRecords.length === 1 ? vehicleRecords[0] : null;
  const plateOf = (entry) => !only && format.plate(vehicles.get(entry.vehicleId).plate);
  if (money.query.data && vehicles.size === 0) {
    const title = vehicleId ? t('history.ownerOnly') : t('history.needsVehicle');
    return <EmptyState icon="cash-outline" title={title} />;
  }
  return (
    <ScrollBody>
      <QueryState query={money.query}>
        <WaitingHandIns handIns={money.waiting} plateOf={plateOf} />
        <MonthCard money={money} />
        {only && <Balances record={only} />}
        {only && <AddButtons vehicleId={only.vehicle.id} hasIncome={hasIncome} />}
        {only && <FuelEconomy record={only} />}
        <MonthEntries key={money.month} lines={money.monthLines} {...{ hasIncome, plateOf }} />
        {lines.length > 0 && (
          <>
            <YearCard {...{ lines, vehicleRecords, hasIncome }} />
            <AllYears money={money} />
            {only && <ExportButton vehicle={only.vehicle} />}
          </>
        )}
        <ImportButton vehicleId={only?.vehicle.id} onlyCosts={!hasIncome} />
      </QueryState>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1, paddingHorizontal: space.sm } });
