import { useTranslation } from 'react-i18next';
import { ForOwnVehicle } from '../../components/owner/history/ForOwnVehicle';
import { HistoryImport } from '../../components/owner/imports/HistoryImport';

export default function HistoryImportScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ForOwnVehicle vehicleId={route.params?.vehicleId} title={t('imports.history.title')}>
      {(vehicleRecord) => <HistoryImport vehicleRecord={vehicleRecord} />}
    </ForOwnVehicle>
  );
}
