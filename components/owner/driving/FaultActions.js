import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { faultEdit, repairEdit } from '../../../domain/drivers/reports.js';
import { useOpenBookings } from '../../../hooks/owner/useBookings';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordEdits } from '../../../hooks/useRecordEdits';
import { useToday } from '../../../hooks/useToday';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';

const REOPENED = { closedOn: null, serviceRecordId: null, bookingId: null };
const MOST_OFFERED = 5;

/** What an owner or a manager does about a fault. */
export function FaultActions({ record, fault }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const { save } = useRecordEdits();
  const booking = useOpenBookings().items.find(({ id }) => id === fault.bookingId);
  const open = (screen) => () =>
    navigation.navigate(screen, { vehicleId: fault.vehicleId, faultId: fault.id });
  const change = (fields) => () => save([faultEdit(fault, fields)]);

  if (fault.closedOn) {
    return <Button variant="quiet" label={t('driving.reopen')} onPress={change(REOPENED)} />;
  }
  const since = record.serviceRecords.filter(({ date }) => date >= fault.date);
  return (
    <>
      {booking ? (
        <Button
          label={t('driving.booked', { when: format.dateTime(booking.slotStart) })}
          onPress={() => navigation.navigate('Booking', { id: booking.id })}
        />
      ) : (
        <Button icon="construct-outline" label={t('driving.book')} onPress={open('BookService')} />
      )}
      <Button
        variant="dark"
        label={t('driving.recordRepair')}
        onPress={open('ServiceRecordForm')}
      />
      {since.length > 0 && (
        <>
          <SectionTitle>{t('driving.whichRepair')}</SectionTitle>
          <Card list>
            {since.slice(-MOST_OFFERED).map((service) => (
              <ListRow
                key={service.id}
                title={service.description}
                subtitle={format.date(service.date)}
                action={
                  <Button
                    variant="quiet"
                    label={t('driving.thisOne')}
                    onPress={() => save([repairEdit(fault, service)])}
                  />
                }
              />
            ))}
          </Card>
        </>
      )}
      <Button
        variant="link"
        label={t('driving.closeFault')}
        onPress={change({ closedOn: today })}
      />
    </>
  );
}
