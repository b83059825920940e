import { useTranslation } from 'react-i18next';
import { ScheduleForm } from '../../components/garage/garages/ScheduleForm';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { toast } from '../../context/dialogs';
import { useGarage } from '../../hooks/owner/useGarages';

function Hours({ garageId, navigation }) {
  const { t } = useTranslation();
  const query = useGarage(garageId);

  function leave({ bookingsHit: count }) {
    navigation.goBack();
    if (count === 0) return toast(t('common.saved'));
    toast(t('garages.bookingsHit', { count }), { tone: 'warning' });
    return navigation.navigate('GarageDashboard');
  }

  return (
    <FreshRecord query={query} title={t('garages.hours')}>
      <ScheduleForm garage={query.data} onSaved={leave} />
    </FreshRecord>
  );
}

export default function GarageHoursScreen({ navigation }) {
  return (
    <ProviderGate role="garage">
      {({ id }) => <Hours garageId={id} navigation={navigation} />}
    </ProviderGate>
  );
}
