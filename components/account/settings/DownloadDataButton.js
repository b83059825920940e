import { useTranslation } from 'react-i18next';
import { useFileTransfers } from '../../../hooks/useFileTransfers';
import { Button } from '../../ui/Button';

export function DownloadDataButton() {
  const { t } = useTranslation();
  const { downloadFile } = useFileTransfers();
  return (
    <Button
      variant="quiet"
      icon="download-outline"
      label={t('account.settings.download')}
      onPress={() => downloadFile('/me/export', { name: 'gari-langu.zip' })}
    />
  );
}
