import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

export function Stat({ value, label }) {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant={String(value).length > 6 ? 'heading' : 'title'} align="center">
        {value}
      </Text>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 0,
    padding: space.xs,
    paddingVertical: space.md,
    borderRadius: space.xl,
  },
});
