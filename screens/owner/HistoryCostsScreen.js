import { useTranslation } from 'react-i18next';
import { CostCard } from '../../components/owner/history/CostCard';
import { CostTable } from '../../components/owner/history/CostTable';
import { DetailRow } from '../../components/ui/DetailRow';
import { Divider } from '../../components/ui/Divider';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import * as costs from '../../domain/history/costs.js';
import { vehicleLine } from '../../domain/vehicleName.js';
import { useHistory } from '../../hooks/owner/useHistory';
import { useFormat } from '../../hooks/useFormat';

export default function HistoryCostsScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const vehicleId = route.params?.vehicleId;
  const history = useHistory(vehicleId);
  const { records, vehicles, vehicleRecords, query } = history;
  const words = (key, values) => t(`history.costs.${key}`, values);

  function rateOf(id) {
    const rate = costs.costPerKm(vehicleRecords.find(({ vehicle }) => vehicle.id === id));
    return rate ? words('perKm', { cost: format.money(rate) }) : words('noRate');
  }

  const only = vehicles.get(vehicleId);
  return (
    <Screen title={words('title')} subtitle={only ? vehicleLine(only) : t('history.allVehicles')}>
      <QueryState query={query}>
        {records.length === 0 ? (
          <EmptyState icon="construct-outline" title={t('history.empty')} />
        ) : (
          <>
            <CostCard history={history} />
            <CostTable title={words('byYear')} rows={costs.costsByYear(records)}>
              <Divider dashed />
              <DetailRow
                total
                label={words('total')}
                value={format.money(costs.totalCost(records))}
              />
            </CostTable>
            <CostTable
              title={words('byKind')}
              rows={costs.costsByKind(records)}
              labelOf={(kind) => (kind ? t(`work.${kind}`) : words('noKind'))}
            >
              <Text variant="caption">{words('shared')}</Text>
            </CostTable>
            <CostTable
              title={words('byVehicle')}
              rows={costs.costsByVehicle(records)}
              labelOf={(id) => format.plate(vehicles.get(id).plate)}
              noteOf={rateOf}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
