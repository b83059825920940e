import { useTranslation } from 'react-i18next';
import { ExportChoices } from '../../components/owner/history/ExportChoices';
import { ForOwnVehicle } from '../../components/owner/history/ForOwnVehicle';

export default function HistoryExportScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ForOwnVehicle vehicleId={route.params?.vehicleId} title={t('history.export.title')}>
      {({ vehicle, access }) => <ExportChoices vehicle={vehicle} access={access} />}
    </ForOwnVehicle>
  );
}
