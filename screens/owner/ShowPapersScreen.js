import { useTranslation } from 'react-i18next';
import { PapersOnShow } from '../../components/owner/papers/PapersOnShow';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { useOwnLicencePapers } from '../../hooks/driver/useOwnLicence';
import { useVehicleStanding } from '../../hooks/owner/usePapers';

export default function ShowPapersScreen({ route }) {
  const { t } = useTranslation();
  const standing = useVehicleStanding(route.params.vehicleId);
  const ownPapers = useOwnLicencePapers(standing);
  if (!standing) return <RecordNotHere title={t('vehicles.gone')} />;
  return <PapersOnShow standing={standing} extraPapers={ownPapers} />;
}
