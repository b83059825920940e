import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HIRE } from '../../constants/jobKinds';
import { showError } from '../../context/dialogs';
import { earliestPickupAt, whyNoPapers } from '../../domain/drivers/hire.js';
import { useMoveJob } from '../../hooks/jobs/useJobs';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useVehicleRecord } from '../../hooks/useVehicleRecords';
import { isProvider } from '../jobs/parties';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

/** The owner's switch for the papers of an open hire, or the driver's way to them. */
export function HirePapers({ hire }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const change = useMoveJob(HIRE);
  const { id, vehicleId, sharePapers, endedAt } = hire;
  const isOnDevice = Boolean(useVehicleRecord(vehicleId));
  if (endedAt) return null;

  if (!isProvider(hire)) {
    return (
      <Card>
        <SwitchRow
          label={t('hires.share')}
          hint={t('hires.shareHint')}
          value={sharePapers}
          onChange={(value) => change(id, { sharePapers: value }).catch(showError)}
        />
      </Card>
    );
  }
  if (!isOnDevice) {
    const from = format.dateTime(earliestPickupAt(hire));
    const message = t(`hires.noPapers.${whyNoPapers(hire, now)}`, { from });
    return <Notice tone="neutral" icon="id-card-outline" message={message} />;
  }
  const show = () => navigation.navigate('ShowPapers', { vehicleId });
  return <Button variant="dark" icon="id-card-outline" label={t('papers.show')} onPress={show} />;
}
