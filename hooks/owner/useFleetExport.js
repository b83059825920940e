import { useTranslation } from 'react-i18next';
import { confirm } from '../../context/dialogs';
import { useFileTransfers } from '../useFileTransfers';
import { useUnsentEdits } from '../useRecordEdits';
import { useToday } from '../useToday';

/** Downloads the whole fleet's workbook. The server makes it, so it lacks what is not sent yet. */
export function useFleetExport(rows, managedFor) {
  const { t, i18n } = useTranslation();
  const { downloadFile } = useFileTransfers();
  const today = useToday();
  const unsent = useUnsentEdits();

  return async function download() {
    const isBehind = unsent.some(({ vehicleId }) => rows.some(({ id }) => id === vehicleId));
    const question = { title: t('fleet.unsent'), message: t('fleet.unsentHelp') };
    if (isBehind && !(await confirm(question))) return;
    await downloadFile('/vehicles/export.xlsx', {
      name: `${t('fleet.title')} ${today}.xlsx`,
      params: { managedFor, language: i18n.language },
    });
  };
}
