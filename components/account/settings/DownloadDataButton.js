import { useTranslation } from 'react-i18next';
import { confirm } from '../../../context/dialogs';
import { useFileTransfers } from '../../../hooks/useFileTransfers';
import { useUnsentEdits } from '../../../hooks/useRecordEdits';
import { Button } from '../../ui/Button';

export function DownloadDataButton() {
  const { t } = useTranslation();
  const { downloadFile } = useFileTransfers();
  const count = useUnsentEdits().length;

  async function download() {
    const question = {
      title: t('account.settings.downloadIncomplete'),
      message: t('account.settings.downloadUnsent', { count }),
      confirmLabel: t('account.settings.downloadAnyway'),
    };
    if (count > 0 && !(await confirm(question))) return;
    await downloadFile('/me/export', { name: 'gari-langu.zip' });
  }

  return (
    <Button
      variant="quiet"
      icon="download-outline"
      label={t('account.settings.download')}
      onPress={download}
    />
  );
}
