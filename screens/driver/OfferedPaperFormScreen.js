import { useTranslation } from 'react-i18next';
import { ReportForm } from '../../components/driver/driving/ReportForm';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { ChoiceField } from '../../components/ui/ChoiceField';
import { DateField } from '../../components/ui/DateField';
import { ownTurn } from '../../domain/drivers/assignments.js';
import { RESOURCES } from '../../domain/records/resources.js';
import { useVehicleStanding } from '../../hooks/owner/usePapers';
import { usePaperWords } from '../../hooks/owner/usePaperWords';
import { useToday } from '../../hooks/useToday';

const { renewsId, expiryDate } = RESOURCES['offered-papers'].fields.shape;

export default function OfferedPaperFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const words = usePaperWords();
  const today = useToday();
  const standing = useVehicleStanding(params.vehicleId);
  if (!standing) return <RecordNotHere title={t('vehicles.gone')} />;

  const turn = ownTurn(standing, today);
  const options = [
    ...standing.series.map(({ latest }) => ({ value: latest.id, label: words.shortName(latest) })),
    ...(turn ? [{ value: turn.id, label: t('sharing.myLicence') }] : []),
    { value: '', label: t('driving.otherPaper') },
  ];
  return (
    <ReportForm
      needsPhoto
      vehicle={standing.vehicle}
      resource="offered-papers"
      title={t('driving.renewedPaper')}
      fields={{ renewsId, expiryDate }}
      defaults={{ renewsId: params.renewsId ?? null, expiryDate: null }}
    >
      <ChoiceField name="renewsId" label={t('driving.whichPaper')} options={options} />
      <DateField name="expiryDate" label={t('driving.expires')} hint={t('driving.noCoverYet')} />
    </ReportForm>
  );
}
