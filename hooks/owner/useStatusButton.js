import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { toast } from '../../context/dialogs';
import { statusFields } from '../../domain/records/reminders.js';
import { SECOND } from '../../domain/time.js';
import { useRecordEdits } from '../useRecordEdits';

// The second tap of a double tap would land on next month's time, or on the card that moved up.
const useIsSettling = create(() => false);

/**
 * `buttonFor(reminder, status)` gives the props of a button that marks it done or dismissed, with an
 * undo, or opens it again. All such buttons rest for a moment after one is pressed.
 */
export function useStatusButton() {
  const { t } = useTranslation();
  const { save } = useRecordEdits();
  const disabled = useIsSettling();

  function store(reminder, status) {
    const fields = statusFields(reminder, status);
    // Both fields always go, or the server would fill in a cycle of its own.
    return save([
      { resource: 'reminders', action: 'update', recordId: reminder.id, fields, before: {} },
    ]);
  }

  async function setStatus(reminder, status) {
    useIsSettling.setState(true);
    await store(reminder, status).finally(() => setTimeout(useIsSettling.setState, SECOND, false));
    const undo = { label: t('common.undo'), onPress: () => store(reminder, 'scheduled') };
    toast(t(`reminders.marked.${status}`), { action: status === 'scheduled' ? undefined : undo });
  }

  return (reminder, status) => ({ disabled, onPress: () => setStatus(reminder, status) });
}
