import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { timeOf } from '../../../domain/bookings/hold.js';
import { vehicleName } from '../../../domain/vehicleName.js';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Plate } from '../../ui/Plate';

export function BookingFacts({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { garageId, provider, mechanic, notes } = booking;
  return (
    <Card list>
      <ListRow
        icon="calendar-outline"
        title={format.longDay(timeOf(booking))}
        subtitle={format.time(timeOf(booking))}
      />
      <ListRow
        icon="car-outline"
        title={vehicleName(booking)}
        right={<Plate plate={booking.plate} />}
      />
      {provider.businessName ? (
        <ListRow
          icon="location-outline"
          title={provider.businessName}
          subtitle={provider.address}
          onPress={() => navigation.navigate('GarageProfile', { garageId })}
        />
      ) : null}
      {mechanic ? (
        <ListRow
          icon="person-outline"
          title={mechanic.displayName}
          subtitle={t('bookings.mechanic')}
        />
      ) : null}
      {notes ? (
        <ListRow icon="chatbox-outline" title={t('bookings.yourNotes')} subtitle={notes} />
      ) : null}
    </Card>
  );
}
