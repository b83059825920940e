import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { serviceLabel } from '../../../domain/garages/services.js';
import { useOpenBookings } from '../../../hooks/owner/useBookings';
import { useFormat } from '../../../hooks/useFormat';
import { useVehicleRecords } from '../../../hooks/useVehicleRecords';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { BookingPill } from './BookingPill';

/** Home's "Active bookings", with its title. Nothing when there is none. */
export function ActiveBookings() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { items } = useOpenBookings({ enabled: useVehicleRecords().length > 0 });
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('bookings.active')}</SectionTitle>
      <Card list>
        {items.map((booking) => (
          <ListRow
            key={booking.id}
            icon="construct-outline"
            title={serviceLabel(booking.serviceName, t)}
            subtitle={`${format.plate(booking.plate)} · ${booking.provider.businessName}`}
            onPress={() => navigation.navigate('Booking', { id: booking.id })}
          >
            <Text variant="caption">{format.dateTime(booking.slotStart)}</Text>
            <Row>
              <BookingPill booking={booking} />
            </Row>
          </ListRow>
        ))}
      </Card>
    </>
  );
}
