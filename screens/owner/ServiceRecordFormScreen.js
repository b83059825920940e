import { useTranslation } from 'react-i18next';
import { ForOwnVehicle } from '../../components/owner/history/ForOwnVehicle';
import { MissingRecord } from '../../components/owner/history/MissingRecord';
import { ServiceRecordForm } from '../../components/owner/history/ServiceRecordForm';
import { useServiceRecord } from '../../hooks/owner/useHistory';

export default function ServiceRecordFormScreen({ route }) {
  const { t } = useTranslation();
  const { vehicleId, recordId } = route.params ?? {};
  const { query, record, vehicleRecord, receipts } = useServiceRecord(recordId);
  if (!recordId) {
    return (
      <ForOwnVehicle vehicleId={vehicleId} title={t('history.add')}>
        {({ vehicle }) => <ServiceRecordForm vehicle={vehicle} />}
      </ForOwnVehicle>
    );
  }
  if (!record) return <MissingRecord query={query} />;
  return <ServiceRecordForm vehicle={vehicleRecord.vehicle} record={record} receipts={receipts} />;
}
