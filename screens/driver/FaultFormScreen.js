import { useTranslation } from 'react-i18next';
import { ReportForm } from '../../components/driver/driving/ReportForm';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { TextField } from '../../components/ui/TextField';
import { RESOURCES } from '../../domain/records/resources.js';
import { useVehicleStanding } from '../../hooks/owner/usePapers';
import { useToday } from '../../hooks/useToday';

const { date, description } = RESOURCES.faults.fields.shape;

export default function FaultFormScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const standing = useVehicleStanding(route.params?.vehicleId);
  if (!standing) return <RecordNotHere title={t('vehicles.gone')} />;
  return (
    <ReportForm
      vehicle={standing.vehicle}
      resource="faults"
      title={t('driving.reportFault')}
      fields={{ date, description }}
      defaults={{ date: today, description: '' }}
    >
      <TextField multiline name="description" label={t('driving.whatIsWrong')} />
    </ReportForm>
  );
}
