import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../../constants/theme';
import { useFleetWords } from '../../../hooks/owner/useFleetWords';
import { useSyncStatesByVehicle } from '../../../hooks/useRecordEdits';
import { Column } from '../../ui/Column';
import { useContentStyle } from '../../ui/layout';
import { QueryList } from '../../ui/QueryList';
import { SectionTitle } from '../../ui/SectionTitle';
import { RowCard, TableHead, TableRow } from './FleetRow';

const TABLE_WIDTH = 1000;
// Only what is in view and a screen either side is drawn, so a large fleet opens like a small one.
const WINDOW = { windowSize: 3, maxToRenderPerBatch: 4 };

export function useFitsTable() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= TABLE_WIDTH;
}

export function FleetTable({ rows, columns, label, empty }) {
  const syncStates = useSyncStatesByVehicle();
  const content = useContentStyle();
  const hasRows = rows.length > 0;
  return (
    <QueryList
      {...WINDOW}
      {...(hasRows && { role: 'table', 'aria-label': label, stickyHeaderIndices: [0] })}
      items={rows}
      initialNumToRender={10}
      contentContainerStyle={[content, styles.table]}
      style={styles.frame}
      header={hasRows && <TableHead columns={columns} />}
      empty={empty}
      renderItem={(row, index) => (
        <TableRow
          row={row}
          columns={columns}
          syncState={syncStates.get(row.id)}
          isLast={index === rows.length - 1}
        />
      )}
    />
  );
}

export function FleetCards({ rows, columns, grouped, empty }) {
  const syncStates = useSyncStatesByVehicle();
  const words = useFleetWords();
  return (
    <QueryList
      {...WINDOW}
      items={rows}
      initialNumToRender={3}
      empty={empty}
      renderItem={(row, index) => (
        <Column gap="md">
          {grouped && row.group !== rows[index - 1]?.group && (
            <SectionTitle>{words.group(row.group)}</SectionTitle>
          )}
          <RowCard row={row} columns={columns} syncState={syncStates.get(row.id)} />
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: space.md },
  table: { gap: 0, paddingTop: 0 },
});
