import { useTranslation } from 'react-i18next';
import { confirm } from '../../context/dialogs';
import { changesBetween, isSettled } from '../../domain/history/trail.js';
import { currentMillis } from '../../store/clock';
import { useFormat } from '../useFormat';

/** Says beforehand what the page for a buyer would tell of a change to a vehicle or a reading. */
export function useLateChange() {
  const { t } = useTranslation();
  const format = useFormat();

  /** Null when a buyer would see nothing. `after` is null for a deletion. */
  function warningAbout(before, after) {
    if (!before || !isSettled(before.createdAt, currentMillis())) return null;
    const changes = changesBetween(before, after).filter(({ kind }) => kind !== 'filled');
    if (changes.length === 0) return null;
    if (changes[0].field === 'odometerKm') {
      const reading = { km: format.km(before.odometerKm), date: format.date(before.date) };
      return t('proofs.late.reading', reading);
    }
    const values = changes.map(({ field, was }) => (field === 'plate' ? format.plate(was) : was));
    return t('proofs.late.identity', { was: values.join(', ') });
  }

  return {
    /** Whether to go on with changing these `fields`. */
    async acceptChange(before, fields) {
      const message = warningAbout(before, { ...before, ...fields });
      const question = { title: t('proofs.late.title'), confirmLabel: t('proofs.late.confirm') };
      return !message || confirm({ ...question, message });
    },
    /** The `message` of the question before `entry` is deleted, with the warning if there is one. */
    aboutDeleting: (entry, message) =>
      [message, warningAbout(entry, null)].filter(Boolean).join(' ') || undefined,
    /** The same before an import is undone. One that was made just now has no `importedAt`. */
    aboutUndoing: (importedAt, message) =>
      importedAt && isSettled(importedAt, currentMillis())
        ? `${message} ${t('proofs.late.import')}`
        : message,
  };
}
