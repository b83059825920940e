import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHistory, useHistorySearch } from '../../../hooks/owner/useHistory';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useContentStyle } from '../../ui/layout';
import { QueryList } from '../../ui/QueryList';
import { Row } from '../../ui/Row';
import { CostCard } from './CostCard';
import { HistorySearch } from './HistorySearch';
import { TimelineRow } from './TimelineRow';

const yearOf = (record) => record?.date.slice(0, 4);

/** The history of one vehicle or, with no `vehicleId`, of all the owner's. */
export function Timeline({ vehicleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const history = useHistory(vehicleId);
  const { records, vehicles, query } = history;
  const { filter, setFilter, found, toggle } = useHistorySearch(history);
  const open = (screen) => () => navigation.navigate(screen, vehicleId && { vehicleId });
  const add = { icon: 'add', label: t('history.add'), onPress: open('ServiceRecordForm') };

  function emptyState() {
    if (records.length > 0) return { icon: 'search-outline', title: t('history.noMatch') };
    const state = { icon: 'construct-outline', title: t('history.empty') };
    if (vehicles.size === 0) {
      if (vehicleId) return { ...state, message: t('history.ownerOnly') };
      const action = { icon: 'add', label: t('vehicles.add'), onPress: open('VehicleForm') };
      return { ...state, message: t('history.needsVehicle'), action };
    }
    const importing = (
      <Button variant="link" label={t('imports.history.title')} onPress={open('HistoryImport')} />
    );
    return { ...state, message: t('history.emptyHelp'), action: add, children: importing };
  }

  const header = records.length > 0 && (
    <>
      {!filter && <CostCard history={history} onPress={open(vehicleId ? 'Money' : 'AllMoney')} />}
      <Row>
        <Button grow {...add} />
        <IconButton
          filled
          icon={filter ? 'close' : 'search-outline'}
          label={filter ? t('history.closeSearch') : t('history.openSearch')}
          onPress={toggle}
        />
        <IconButton
          filled
          icon="swap-vertical-outline"
          label={t('history.export.title')}
          onPress={open('HistoryExport')}
        />
      </Row>
      {filter && (
        <HistorySearch filter={filter} onChange={setFilter} records={records} found={found} />
      )}
    </>
  );

  return (
    <QueryList
      query={query}
      items={found}
      header={header}
      empty={emptyState()}
      initialNumToRender={6}
      windowSize={7}
      contentContainerStyle={[contentStyle, styles.joined]}
      renderItem={(record, index) => (
        <TimelineRow
          record={record}
          vehicle={vehicles.get(record.vehicleId)}
          showsPlate={vehicles.size > 1}
          startsYear={yearOf(record) !== yearOf(found[index - 1])}
          endsYear={yearOf(record) !== yearOf(found[index + 1])}
        />
      )}
    />
  );
}

// The rows of a year join into one card.
const styles = StyleSheet.create({ joined: { gap: 0 } });
