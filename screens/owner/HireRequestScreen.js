import { useTranslation } from 'react-i18next';
import { ForListedDriver } from '../../components/owner/drivers/ForListedDriver';
import { HireForm } from '../../components/owner/drivers/HireForm';
import { NoVehicles } from '../../components/owner/home/NoVehicles';
import { Screen } from '../../components/ui/Screen';
import { useVehicleStandings } from '../../hooks/owner/usePapers';

export default function HireRequestScreen({ route }) {
  const { t } = useTranslation();
  const vehicles = useVehicleStandings()
    .filter(({ isOwner }) => isOwner)
    .map(({ vehicle }) => vehicle);
  if (vehicles.length === 0) {
    return (
      <Screen title={t('hires.request')}>
        <NoVehicles />
      </Screen>
    );
  }
  return (
    <ForListedDriver driverId={route.params.driverId}>
      {(driver) => <HireForm driver={driver} vehicles={vehicles} />}
    </ForListedDriver>
  );
}
