import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportButton } from '../../components/owner/money/ImportButton';
import { MonthCard } from '../../components/owner/money/MonthCard';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { peopleAmong } from '../../domain/drivers/assignments.js';
import { groupBy } from '../../domain/groupBy.js';
import { sumsBy, sumsOf } from '../../domain/money/ledger.js';
import { useMoney } from '../../hooks/money/useMoney';
import { useFleet } from '../../hooks/owner/useFleet';
import { useFormat } from '../../hooks/useFormat';

/** A person's several vehicles and turns make one row. */
function driverRows(lines, vehicleRecords, nobody) {
  const people = peopleAmong(vehicleRecords.flatMap(({ assignments }) => assignments));
  const personOf = new Map(people.flatMap((all) => all.map(({ id }) => [id, all.at(-1)])));
  return [...groupBy(lines, ({ assignmentId }) => personOf.get(assignmentId))].map(
    ([person, own]) => ({
      key: person?.id ?? 'nobody',
      title: person?.name ?? nobody,
      ...sumsOf(own),
    }),
  );
}

/** A month's result by vehicle and by driver, for the user's own fleet or that of `ownerId`. */
export default function FleetMoneyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ofFleet = new Set(useFleet(route.params?.ownerId).rows.map(({ id }) => id));
  const [by, setBy] = useState('vehicle');
  const money = useMoney();
  const { vehicles, vehicleRecords } = money;
  const lines = money.monthLines.filter((line) => ofFleet.has(line.vehicleId));
  const rows =
    by === 'driver'
      ? driverRows(lines, vehicleRecords, t('hesabu.result.noDriver'))
      : sumsBy(lines, 'vehicle').map((row) => ({
          ...row,
          title: format.plate(vehicles.get(row.key).plate),
          onPress: () => navigation.navigate('AllMoney', { vehicleId: row.key }),
        }));
  const options = ['vehicle', 'driver'].map((value) => ({
    value,
    label: t(`hesabu.result.${value}`),
  }));
  return (
    <Screen title={t('hesabu.result.title')}>
      <QueryState query={money.query}>
        <MonthCard money={{ ...money, monthLines: lines, hasIncome: true }} />
        <SegmentedControl options={options} value={by} onChange={setBy} />
        {rows.length > 0 && (
          <Card list>
            {rows
              .sort((a, b) => b.netTzs - a.netTzs)
              .map(({ key, title, onPress, incomeTzs, costTzs, netTzs }) => (
                <ListRow
                  key={key}
                  title={title}
                  subtitle={t('hesabu.result.parts', {
                    income: format.money(incomeTzs),
                    cost: format.money(costTzs),
                  })}
                  right={format.money(netTzs)}
                  onPress={onPress}
                />
              ))}
          </Card>
        )}
        <ImportButton ownerId={route.params?.ownerId} />
      </QueryState>
    </Screen>
  );
}
