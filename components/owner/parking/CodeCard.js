import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { arrivalWindow } from '../../../domain/parking/reservations.js';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function CodeCard({ reservation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const until = format.dateTime(arrivalWindow(reservation).until);
  return (
    <Card>
      <Text variant="overline" align="center">
        {t('parking.code')}
      </Text>
      <Text
        selectable
        variant="display"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.code}
      >
        {reservation.code}
      </Text>
      <Text color="secondary" align="center">
        {t('parking.showCode')}
        {reservation.status === 'reserved' ? ` ${t('parking.arriveBy', { until })}` : ''}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
