import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { formatPlate } from '../../domain/plate.js';
import { useIsCommercial } from '../../hooks/useVehicleRecords';
import { useNarrow } from './layout';
import { Text } from './Text';

/** Yellow, or white where the device knows the vehicle to be commercial. */
export function Plate({ plate, large, style }) {
  const isWhite = useIsCommercial(plate);
  const largeVariant = useNarrow() ? 'title' : 'display';
  return (
    <View style={[styles.holder, style]}>
      <View style={[styles.plate, large && styles.large, isWhite && styles.white]}>
        <Text variant={large ? largeVariant : 'strong'} align="center" maxFontSizeMultiplier={1.3}>
          {formatPlate(plate)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row' },
  plate: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: radii.small,
    backgroundColor: colors.plate,
  },
  white: { backgroundColor: colors.card },
  large: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: 10 },
});
