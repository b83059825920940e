import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as costs from '../../../domain/history/costs.js';
import { useFormat } from '../../../hooks/useFormat';
import { Button } from '../../ui/Button';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { CostTable } from '../history/CostTable';

export function AllYears({ money: { lines, records, vehicles, vehicleRecords } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen)
    return <Button variant="quiet" label={t('money.allYears')} onPress={() => setOpen(true)} />;

  const words = (key, values) => t(`history.costs.${key}`, values);
  function rateOf(id) {
    const rate = costs.costPerKm(vehicleRecords.find(({ vehicle }) => vehicle.id === id));
    return rate ? words('perKm', { cost: format.money(rate) }) : words('noRate');
  }
  const counted = new Set(lines.map(({ entry }) => entry));
  return (
    <>
      <CostTable title={words('byYear')} rows={costs.costsByYear(lines)}>
        <Divider dashed />
        <DetailRow total label={words('total')} value={format.money(costs.totalCost(lines))} />
      </CostTable>
      {records.length > 0 && (
        <CostTable
          title={words('byKind')}
          rows={costs.costsByKind(records.filter((record) => counted.has(record)))}
          labelOf={(kind) => (kind ? t(`work.${kind}`) : words('noKind'))}
        >
          <Text variant="caption">{words('shared')}</Text>
        </CostTable>
      )}
      <CostTable
        title={words('byVehicle')}
        rows={costs.costsByVehicle(lines)}
        labelOf={(id) => format.plate(vehicles.get(id).plate)}
        noteOf={rateOf}
      />
    </>
  );
}
