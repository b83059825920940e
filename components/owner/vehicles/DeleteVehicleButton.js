import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, showError, toast } from '../../../context/dialogs';
import { may } from '../../../domain/records/access.js';
import { RESTORE_DAYS } from '../../../domain/records/resources/vehicles.js';
import { useVehicleEdits } from '../../../hooks/owner/useVehicleEdits';
import { useFormat } from '../../../hooks/useFormat';
import { useVehicleRecord } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';
import { useOpenJobsWarning } from './useOpenJobsWarning';

export function DeleteVehicleButton({ vehicle, form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openJobsWarning = useOpenJobsWarning(vehicle.id);
  const edits = useVehicleEdits();
  const plate = useFormat().plate(vehicle.plate);
  const access = useVehicleRecord(vehicle.id)?.access;
  if (!may(access, 'delete', 'vehicles')) return null;

  async function remove() {
    const sure = await confirm({
      title: t('vehicles.deleteTitle', { plate }),
      message: [await openJobsWarning(), t('vehicles.deleteHelp', { days: RESTORE_DAYS })]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!sure) return;
    await edits.remove(vehicle.id);
    form?.allowLeave();
    navigation.popToTop();
    const undo = () => edits.restore(vehicle.id).catch(showError);
    toast(t('vehicles.deleted', { plate }), { action: { label: t('common.undo'), onPress: undo } });
  }

  return (
    <Button variant="danger" icon="trash-outline" label={t('vehicles.delete')} onPress={remove} />
  );
}
