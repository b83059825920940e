import { useTranslation } from 'react-i18next';
import { ForOwnVehicle } from '../../components/owner/history/ForOwnVehicle';
import { ImportSteps } from '../../components/owner/history/ImportSteps';

export default function HistoryImportScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ForOwnVehicle vehicleId={route.params?.vehicleId} title={t('history.import.title')}>
      {(vehicleRecord) => <ImportSteps vehicleRecord={vehicleRecord} />}
    </ForOwnVehicle>
  );
}
