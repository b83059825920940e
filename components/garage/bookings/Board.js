import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme';
import { arrangeBoard, COLUMNS, openingColumn } from '../../../domain/bookings/board.js';
import { useBoard, useBookingCounts } from '../../../hooks/garage/useBookings';
import { useToday } from '../../../hooks/useToday';
import { useColumn, useContentStyle } from '../../ui/layout';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { BoardColumn } from './BoardColumn';

function Columns({ titleOf, header, ...shared }) {
  const frame = useColumn();
  const content = [useContentStyle(), styles.content];
  return (
    <View style={[frame, styles.frame]}>
      <View style={styles.header}>{header}</View>
      <View style={styles.columns}>
        {COLUMNS.map((column) => (
          <View key={column} role="region" aria-label={titleOf(column)} style={styles.column}>
            <BoardColumn
              {...shared}
              column={column}
              header={<SectionTitle>{titleOf(column)}</SectionTitle>}
              contentContainerStyle={content}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

/** A garage's jobs: in columns if `isWide`, and otherwise the `column` that is chosen, if any. */
export function Board({ garageId, isWide, column: chosen, onColumn, header }) {
  const { t } = useTranslation();
  const lists = useBoard();
  const { data: counts } = useBookingCounts(garageId);
  const board = arrangeBoard(lists.open.items, useToday());
  const column = chosen ?? openingColumn(board);
  const isKnown = Boolean(lists.open.data);
  // Once the jobs are known the column stays, so that it never changes under a thumb.
  useEffect(() => {
    if (isKnown && !chosen) onColumn(column);
  }, [isKnown, chosen, column, onColumn]);

  function titleOf(name) {
    const use = counts && t('board.baysInUse', { busy: counts.baysBusy, bays: counts.bays });
    const figure = name === 'bays' ? use : board[name]?.length;
    return [t(`board.column.${name}`), figure].filter(Boolean).join(' · ');
  }

  if (isWide) return <Columns {...lists} board={board} titleOf={titleOf} header={header} />;
  const options = COLUMNS.map((value) => ({
    value,
    label: t(`board.tab.${value}`),
    count: board[value]?.length,
  }));
  return (
    <BoardColumn
      {...lists}
      board={board}
      column={column}
      header={
        <>
          {header}
          <SegmentedControl options={options} value={column} onChange={onColumn} />
          {column === 'bays' && <SectionTitle>{titleOf('bays')}</SectionTitle>}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingHorizontal: space.sm },
  header: { gap: space.md, padding: space.sm },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  content: { paddingHorizontal: space.sm, paddingTop: 0 },
});
