import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { columnsOf } from '../../components/owner/fleet/columns';
import { FleetActions } from '../../components/owner/fleet/FleetActions';
import { FleetFilters } from '../../components/owner/fleet/FleetFilters';
import { FleetCards, FleetTable, useFitsTable } from '../../components/owner/fleet/FleetList';
import { printedFleet } from '../../components/owner/fleet/printedFleet';
import { SyncBanner } from '../../components/owner/sync/SyncBanner';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { Loading } from '../../components/ui/Loading';
import { QueryFallback } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { passes } from '../../domain/fleet/filters.js';
import { matchesSearch } from '../../domain/fleet/rows.js';
import { monthOf, resultSince } from '../../domain/money/ledger.js';
import { useFleet } from '../../hooks/owner/useFleet';
import { useFleetWords } from '../../hooks/owner/useFleetWords';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { useRecordsStatus, useVehicleRecords } from '../../hooks/useVehicleRecords';
import { printPage } from '../../utils/printPage';

function NotYetHere() {
  const status = useRecordsStatus();
  return status.error ? <QueryFallback query={status} /> : <Loading />;
}

/** The user's own vehicles or, with `ownerId`, those that they manage for that owner. */
export default function FleetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const words = useFleetWords();
  const format = useFormat();
  const today = useToday();
  const { rows, managed, isKept } = useFleet(route.params?.ownerId);
  const { isLoading, error, hasHistory } = useRecordsStatus();
  const records = useVehicleRecords();
  const wide = useFitsTable();
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  // The same list while the columns stay, so that an edit draws only its own row again.
  const columnNames = columnsOf(rows).join();
  const columns = useMemo(() => columnNames.split(','), [columnNames]);
  if (!isKept) return <RecordNotHere title={t('fleet.gone')} />;

  const found = rows.filter((row) => matchesSearch(row, search));
  const shown = found.filter((row) => passes(row, filter));
  const title = t('fleet.count', { count: rows.length });
  const eyebrow = managed && t('fleet.managedFor', { name: managed.name });

  function resultOf({ id }) {
    const record = records.find(({ vehicle }) => vehicle.id === id);
    return hasHistory ? format.money(resultSince(record, `${monthOf(today)}-01`)) : '';
  }

  function print() {
    const part = t('fleet.part', { shown: shown.length, count: rows.length });
    const note = [managed?.name, format.date(today), words.group(filter), search.trim(), part];
    const page = { title: t('fleet.title'), note: note.filter(Boolean).join(' · '), columns };
    return printPage(printedFleet({ ...page, rows: shown }, { t, words, resultOf }));
  }

  function showAll() {
    setFilter('all');
    setSearch('');
  }

  const noMatch = {
    icon: 'search-outline',
    title: t('home.noMatch'),
    action: { label: t('fleet.showAll'), onPress: showAll },
  };
  const noVehicles = {
    icon: 'car-sport-outline',
    title: t('fleet.none'),
    message: t('fleet.noneHelp'),
    action: {
      label: t('fleet.import'),
      onPress: () => navigation.navigate('FleetImport', route.params),
    },
  };
  const nothing = isLoading || error ? <NotYetHere /> : noVehicles;
  const list = { rows: shown, columns, empty: rows.length > 0 ? noMatch : nothing };

  return (
    <Screen
      wide={wide && 'table'}
      scroll={false}
      eyebrow={eyebrow}
      title={title}
      subtitle={wide && words.summary(rows)}
      right={<FleetActions rows={rows} ownerId={managed?.ownerId} wide={wide} onPrint={print} />}
      top={
        rows.length > 0 && (
          <>
            <SyncBanner />
            <SearchBox label={t('fleet.search')} value={search} onChange={setSearch} />
            <FleetFilters rows={found} wide={wide} value={filter} onChange={setFilter} />
          </>
        )
      }
    >
      {wide ? (
        <FleetTable key={filter} label={title} {...list} />
      ) : (
        <FleetCards key={filter} grouped={filter === 'all'} {...list} />
      )}
    </Screen>
  );
}
