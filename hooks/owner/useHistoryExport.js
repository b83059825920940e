import { useTranslation } from 'react-i18next';
import { useConnection } from '../../store/connection';
import { useFileTransfers } from '../useFileTransfers';
import { useUnsentEdits } from '../useRecordEdits';

export function useHistoryExport({ id, plate }) {
  const { t, i18n } = useTranslation();
  const { downloadFile } = useFileTransfers();
  const online = useConnection((connection) => connection.online);
  const hasUnsent = useUnsentEdits().some(({ vehicleId }) => vehicleId === id);
  const download = (extension, params) =>
    downloadFile(`/vehicles/${id}/history.${extension}`, {
      name: `${plate} ${t('history.title')}.${extension}`,
      params,
    });
  const downloadMoney = () =>
    downloadFile(`/vehicles/${id}/money.xlsx`, {
      name: `${plate} ${t('money.title')}.xlsx`,
      params: { language: i18n.language },
    });
  return { online, hasUnsent, download, downloadMoney };
}
