import { useTranslation } from 'react-i18next';
import { SyncNotices } from '../../components/owner/sync/SyncNotices';
import { UnsentEditCard } from '../../components/owner/sync/UnsentEditCard';
import { Loading } from '../../components/ui/Loading';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useSyncSummary, useUnsentEdits } from '../../hooks/useRecordEdits';
import { useRecordsStatus } from '../../hooks/useVehicleRecords';

const isRefused = ({ state }) => state === 'refused';

export default function SyncStatusScreen() {
  const { t } = useTranslation();
  const edits = useUnsentEdits();
  const { isLoading } = useRecordsStatus();
  const { recovering } = useSyncSummary();
  const allSent = {
    icon: 'cloud-done-outline',
    tone: 'good',
    title: t('sync.allSent'),
    message: t('sync.allSentHelp'),
  };

  return (
    <Screen title={t('sync.title')} scroll={false}>
      <QueryList
        items={[...edits.filter(isRefused), ...edits.filter((edit) => !isRefused(edit))]}
        keyOf={({ key }) => key}
        renderItem={(edit) => <UnsentEditCard edit={edit} />}
        header={<SyncNotices />}
        empty={isLoading || recovering ? <Loading /> : allSent}
      />
    </Screen>
  );
}
