import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../context/dialogs';
import { may } from '../../domain/records/access.js';
import { useLateChange } from '../../hooks/owner/useLateChange';
import { useRecordEdits } from '../../hooks/useRecordEdits';
import { Button } from '../ui/Button';

export function DeleteEntryButton({ record, resource, entry, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { aboutDeleting } = useLateChange();
  const { save } = useRecordEdits();
  if (!may(record.access, 'delete', resource, entry)) return null;

  async function remove() {
    const question = {
      title: t('driving.deleteTitle'),
      message: aboutDeleting(entry, message),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await save([{ resource, action: 'delete', recordId: entry.id }]);
    navigation.goBack();
  }

  return (
    <Button variant="danger" icon="trash-outline" label={t('common.delete')} onPress={remove} />
  );
}
