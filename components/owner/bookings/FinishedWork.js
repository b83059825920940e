import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServiceRecord } from '../../../hooks/owner/useHistory';
import { useFormat } from '../../../hooks/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';

/** What the garage entered. It stays as it was, whatever the owner later makes of the record. */
export function FinishedWork({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { record } = useServiceRecord(booking.recordId);
  return (
    <Card>
      <Text variant="overline" color="secondary">
        {t('bookings.workDone')}
      </Text>
      <Text variant="paragraph">{booking.description}</Text>
      <DetailRow label={t('bookings.odometer')} value={format.km(booking.odometerKm)} />
      <Divider dashed />
      <DetailRow total label={t('bookings.bill')} value={format.money(booking.costTzs)} />
      {record ? (
        <Button
          variant="quiet"
          icon="document-text-outline"
          label={t('bookings.seeRecord')}
          onPress={() => navigation.navigate('ServiceRecord', { id: booking.recordId })}
        />
      ) : null}
    </Card>
  );
}
