import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** With `onLimit`, a press past `max` stays possible, so that the screen can say why it stops. */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  format = String,
  onLimit,
}) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        filled
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        filled
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max && !onLimit}
        onPress={() => (value >= max ? onLimit() : onChange(Math.min(max, value + step)))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 40, flexShrink: 1 } });
