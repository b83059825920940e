import { useTranslation } from 'react-i18next';
import { useRecordEdits } from '../../../hooks/useRecordEdits';
import { useHeldDownload } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Asks before the papers' files take much mobile data. */
export function DownloadQuestion() {
  const { t } = useTranslation();
  const download = useHeldDownload();
  const { answerDownload } = useRecordEdits();
  if (!download) return null;
  const megabytes = Math.ceil(download.bytes / 2 ** 20);
  return (
    <Notice
      icon="cloud-download-outline"
      title={t('sync.papersAway')}
      message={t('sync.downloadHelp', { megabytes })}
    >
      <Button label={t('sync.download', { megabytes })} onPress={() => answerDownload(true)} />
      {!download.isPutOff && (
        <Button variant="quiet" label={t('sync.later')} onPress={() => answerDownload(false)} />
      )}
    </Notice>
  );
}
