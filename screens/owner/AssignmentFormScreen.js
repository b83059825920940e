import { useTranslation } from 'react-i18next';
import { AssignmentForm } from '../../components/owner/driving/AssignmentForm';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { may } from '../../domain/records/access.js';
import { useVehicleStanding } from '../../hooks/owner/usePapers';

/** `id` is the assignment to change; `documentId` a paper that is the new driver's licence. */
export default function AssignmentFormScreen({ route }) {
  const { t } = useTranslation();
  const { vehicleId, id, documentId } = route.params ?? {};
  const record = useVehicleStanding(vehicleId);
  const assignment = record?.assignments.find((one) => one.id === id);
  if (!may(record?.access, 'keep') || (id && !assignment)) {
    return <RecordNotHere title={t('driving.gone')} />;
  }
  const document = record.documents.find((one) => one.id === documentId);
  return <AssignmentForm key={id} record={record} assignment={assignment} document={document} />;
}
