import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { isRoutine } from '../../domain/history/guessKinds.js';
import { useHistory } from '../../hooks/owner/useHistory';

/** From a service reminder or a fault to the listed garage that last serviced the vehicle, or else to a search. */
export default function BookServiceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { vehicleId, faultId } = route.params;
  const { query, records } = useHistory(vehicleId);
  const isKnown = Boolean(query.data);
  const garageId = records.find((record) => record.garageId && isRoutine(record))?.garageId;

  useEffect(() => {
    if (!isKnown) return;
    const wanted = faultId ? { vehicleId, faultId } : { vehicleId, service: 'service' };
    if (garageId) navigation.replace('BookingForm', { ...wanted, garageId });
    else navigation.replace('GarageSearch', wanted);
  }, [navigation, isKnown, garageId, vehicleId, faultId]);

  return (
    <Screen title={t('bookings.form.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
