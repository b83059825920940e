import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PapersOnShow } from '../../components/owner/papers/PapersOnShow';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { Screen } from '../../components/ui/Screen';
import { useOwnLicencePapers } from '../../hooks/driver/useOwnLicence';
import { useVehicleStanding } from '../../hooks/owner/usePapers';
import { useVehicleToShow } from '../../hooks/owner/useVehicleToShow';

export default function ShowPapersScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { vehicleId, mustChoose } = useVehicleToShow(route.params?.vehicleId);
  const standing = useVehicleStanding(vehicleId);
  const ownPapers = useOwnLicencePapers(standing);
  useEffect(() => {
    if (mustChoose) navigation.navigate('Home');
  }, [mustChoose, navigation]);

  if (!vehicleId) return <Screen dark header={null} />;
  if (!standing) return <RecordNotHere title={t('vehicles.gone')} />;
  return <PapersOnShow standing={standing} extraPapers={ownPapers} />;
}
