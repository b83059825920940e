import { useTranslation } from 'react-i18next';
import { Timeline } from '../../components/owner/history/Timeline';
import { Screen } from '../../components/ui/Screen';

export default function AllHistoryScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('history.title')} subtitle={t('history.allVehicles')} scroll={false}>
      <Timeline />
    </Screen>
  );
}
