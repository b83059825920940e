import { useTranslation } from 'react-i18next';
import { DriverCard } from '../../components/owner/drivers/DriverCard';
import { NeedsPlace, PlacePicker } from '../../components/places/PlacePicker';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useDriversNear } from '../../hooks/driver/useDrivers';
import { useSearchPlace } from '../../hooks/providers/usePlaces';

export default function DriverSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const search = useSearchPlace();
  const query = useDriversNear(search.params);
  const open = ({ id }) => navigation.navigate('DriverProfile', { driverId: id });
  const picker = search.place ? <PlacePicker search={search} /> : null;
  return (
    <Screen title={t('drivers.hire')} scroll={false} headerExtra={picker}>
      <NeedsPlace search={search}>
        <QueryList
          query={query}
          renderItem={(driver) => <DriverCard driver={driver} onPress={() => open(driver)} />}
          empty={{
            icon: 'person-outline',
            title: t('drivers.none'),
            message: t('drivers.noneHelp'),
          }}
        />
      </NeedsPlace>
    </Screen>
  );
}
