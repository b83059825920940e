import { useEffect, useRef } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';
import { dateParts, weekdayOf } from '../../../domain/dates.js';
import { monthName, shortWeekdayName } from '../../../domain/formatDate.js';
import { useFormat } from '../../../hooks/useFormat';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { ChoiceTile } from './ChoiceTile';

const TILE_WIDTH = 56;

/** `days` are `{ date, isBookable }`. The chosen one is kept in sight. */
export function DayStrip({ days, value, onChange, label }) {
  const { language, longDay } = useFormat();
  const strip = useRef(null);
  const chosenIndex = days.findIndex(({ date }) => date === value);
  const x = Math.max(0, chosenIndex - 2) * (TILE_WIDTH + space.sm);
  useEffect(() => {
    strip.current.scrollTo({ x });
  }, [x]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      // A mouse has no other way to the later days.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      keyboardShouldPersistTaps="handled"
      onLayout={() => strip.current?.scrollTo({ x, animated: false })}
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label={label}>
        {days.map(({ date, isBookable }) => (
          <ChoiceTile
            key={date}
            label={longDay(date)}
            selected={date === value}
            disabled={!isBookable}
            onPress={() => onChange(date)}
            style={styles.day}
          >
            <Text variant="small">{shortWeekdayName(weekdayOf(date), language)}</Text>
            <Text variant="heading" style={!isBookable && styles.closed}>
              {dateParts(date).day}
            </Text>
            <Text variant="caption" color="ink">
              {monthName(dateParts(date).month, language).slice(0, 3)}
            </Text>
          </ChoiceTile>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  day: { minWidth: TILE_WIDTH },
  closed: { textDecorationLine: 'line-through' },
});
