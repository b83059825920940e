import { useTranslation } from 'react-i18next';
import { useSyncSummary } from '../../../hooks/useRecordEdits';
import { useRecordsStatus } from '../../../hooks/useVehicleRecords';
import { errorText } from '../../../utils/i18n';
import { Notice } from '../../ui/Notice';
import { DownloadQuestion } from './DownloadQuestion';
import { LostNotice } from './LostNotice';

/** Why edits are not leaving, or why the device's copy is incomplete. */
export function SyncNotices() {
  const { t } = useTranslation();
  const { online, unsent, lost, storageFull } = useSyncSummary();
  const { problem, syncing, refetch } = useRecordsStatus();
  return (
    <>
      <LostNotice />
      <DownloadQuestion />
      {!online && unsent > lost && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('common.offlineTitle')}
          message={t('sync.unsentHelp')}
        />
      )}
      {online && problem ? (
        <Notice
          tone="warning"
          message={errorText(problem)}
          action={{ label: t('sync.sendNow'), busy: syncing, onPress: refetch }}
        />
      ) : null}
      {storageFull && (
        <Notice tone="warning" title={t('sync.deviceFull')} message={t('sync.deviceFullHelp')} />
      )}
    </>
  );
}
