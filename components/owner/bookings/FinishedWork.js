import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { API_URL } from '../../../constants/config';
import { useBill } from '../../../hooks/bills/useBill';
import { useServiceRecord } from '../../../hooks/owner/useHistory';
import { useFormat } from '../../../hooks/useFormat';
import { BillCard } from '../../bills/BillCard';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';

function RecordButton({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record } = useServiceRecord(booking.recordId);
  return record ? (
    <Button
      variant="quiet"
      icon="document-text-outline"
      label={t('bookings.seeRecord')}
      onPress={() => navigation.navigate('ServiceRecord', { id: booking.recordId })}
    />
  ) : null;
}

function OwnersBill({ booking }) {
  const { t, i18n } = useTranslation();
  const open = () => Linking.openURL(`${API_URL}${booking.billUrl}?language=${i18n.language}`);
  return (
    <QueryState query={useBill(booking.id)}>
      {(bill) => (
        <BillCard bill={bill}>
          <RecordButton booking={booking} />
          <Button
            variant="link"
            icon="print-outline"
            label={t('bills.share.print')}
            onPress={open}
          />
        </BillCard>
      )}
    </QueryState>
  );
}

/** What the garage entered. It stays as it was, whatever the owner later makes of the record. */
export function FinishedWork({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (booking.billUrl) return <OwnersBill booking={booking} />;
  return (
    <Card>
      <Text variant="overline" color="secondary">
        {t('bookings.workDone')}
      </Text>
      <Text variant="paragraph">{booking.description}</Text>
      {booking.odometerKm !== null && (
        <DetailRow label={t('bookings.odometer')} value={format.km(booking.odometerKm)} />
      )}
      <Divider dashed />
      <DetailRow total label={t('bookings.bill')} value={format.money(booking.costTzs)} />
      <RecordButton booking={booking} />
    </Card>
  );
}
