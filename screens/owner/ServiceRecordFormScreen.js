import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ForOwnVehicle } from '../../components/owner/history/ForOwnVehicle';
import { MissingRecord } from '../../components/owner/history/MissingRecord';
import { ServiceRecordForm } from '../../components/owner/history/ServiceRecordForm';
import { useServiceRecord } from '../../hooks/owner/useHistory';

export default function ServiceRecordFormScreen({ route }) {
  const { t } = useTranslation();
  const { vehicleId, recordId, faultId } = route.params ?? {};
  const found = useServiceRecord(recordId);
  // Once open, the form stays, so that a deletion on another phone cannot take what was typed.
  const [opened, setOpened] = useState(null);
  if (found.record && found.record !== opened?.record) setOpened(found);
  if (!recordId) {
    return (
      <ForOwnVehicle vehicleId={vehicleId} title={t('history.add')}>
        {({ vehicle }) => <ServiceRecordForm vehicle={vehicle} faultId={faultId} />}
      </ForOwnVehicle>
    );
  }
  if (opened?.record.id !== recordId) return <MissingRecord query={found.query} />;
  const { record, vehicleRecord, receipts } = opened;
  return <ServiceRecordForm vehicle={vehicleRecord.vehicle} record={record} receipts={receipts} />;
}
