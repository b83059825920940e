import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { kindsIfRoutine } from '../../../domain/history/guessKinds.js';
import { reminderEffect } from '../../../domain/history/reminderEffect.js';
import { useFormat } from '../../../hooks/useFormat';
import { SwitchRow } from '../../ui/SwitchRow';

/** What the record in `form` will do to the service reminder, and the switch that changes it. */
export function ReminderEffect({ form, vehicleRecord, record, onKinds }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [kinds, description, date, odometerKm] = useWatch({
    control: form.control,
    name: ['kinds', 'description', 'date', 'odometerKm'],
  });
  const typed = { kinds, description, date, odometerKm };
  const { counts, outcome, next, wantsReading } = reminderEffect(vehicleRecord, typed, record);

  const due = next && { date: format.date(next.dueDate), km: format.km(next.dueKm) };
  const when = next?.dueKm ? t('history.effect.dateOrKm', due) : due?.date;
  const hint = [
    outcome && t(`history.effect.${outcome}`, { when }),
    wantsReading && t('history.effect.wantsReading'),
  ];
  return (
    <SwitchRow
      label={t('history.effect.counts')}
      hint={hint.filter(Boolean).join(' ')}
      value={counts}
      onChange={(routine) => onKinds(kindsIfRoutine(typed, routine))}
    />
  );
}
