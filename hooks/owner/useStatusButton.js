import { useTranslation } from 'react-i18next';
import { toast } from '../../context/dialogs';
import { statusFields } from '../../domain/records/reminders.js';
import { useRecordEdits } from '../useRecordEdits';

/**
 * `buttonFor(reminder, status)` gives the props of a button that marks it done or dismissed, with an
 * undo, or opens it again.
 */
export function useStatusButton() {
  const { t } = useTranslation();
  const { save } = useRecordEdits();

  function store(reminder, status) {
    const fields = statusFields(reminder, status);
    // Both fields always go, or the server would fill in a cycle of its own.
    return save([
      { resource: 'reminders', action: 'update', recordId: reminder.id, fields, before: {} },
    ]);
  }

  async function setStatus(reminder, status) {
    await store(reminder, status);
    const undo = { label: t('common.undo'), onPress: () => store(reminder, 'scheduled') };
    toast(t(`reminders.marked.${status}`), { action: status === 'scheduled' ? undefined : undo });
  }

  return (reminder, status) => ({ onPress: () => setStatus(reminder, status) });
}
