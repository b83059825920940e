import { useTranslation } from 'react-i18next';
import { useConnection } from '../../store/connection';
import { useFileTransfers } from '../useFileTransfers';
import { useUnsentEdits } from '../useRecordEdits';

export function useHistoryExport({ id, plate }) {
  const { t } = useTranslation();
  const { downloadFile } = useFileTransfers();
  const online = useConnection((connection) => connection.online);
  const hasUnsent = useUnsentEdits().some(({ vehicleId }) => vehicleId === id);
  const download = (extension, params) =>
    downloadFile(`/vehicles/${id}/history.${extension}`, {
      name: `${plate} ${t('history.title')}.${extension}`,
      params,
    });
  return { online, hasUnsent, download };
}
