import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme';
import { monthName } from '../../../domain/formatDate.js';
import { useFormat } from '../../../hooks/useFormat';
import { Text } from '../../ui/Text';

const TALLEST = 64;
const FLAT = 2;

export function MonthChart({ months }) {
  const format = useFormat();
  const most = Math.max(1, ...months.map(({ totalTzs }) => totalTzs));
  const nameOf = ({ key }) => monthName(Number(key.slice(5)), format.language);
  const spoken = months.map((month) => `${nameOf(month)} ${format.money(month.totalTzs)}`);
  return (
    <View accessible role="img" aria-label={spoken.join('; ')} style={styles.chart}>
      {months.map((month) => (
        <View key={month.key} style={styles.month}>
          <View
            style={[
              styles.bar,
              month === months.at(-1) && styles.current,
              { height: FLAT + ((TALLEST - FLAT) * month.totalTzs) / most },
            ]}
          />
          <Text variant="caption" align="center">
            {nameOf(month)[0]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  month: { flex: 1, gap: space.xs },
  bar: { borderRadius: 5, backgroundColor: colors.ink },
  current: { backgroundColor: colors.accent },
});
