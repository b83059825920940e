import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { stayFields, windowOf } from '../../../domain/parking/window.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { DateTimeField } from '../../ui/DateTimeField';
import { NumberField } from '../../ui/NumberField';

/** The window that the form's `start` and `hours` make, or null while they cannot be read. */
export function useTypedWindow({ control }) {
  const [start, hours] = useWatch({ control, name: ['start', 'hours'] });
  const { data: stay } = stayFields.safeParse({ start, hours });
  return stay ? windowOf(stay) : null;
}

export function StayFields({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const window = useTypedWindow(form);
  const { getFieldState, clearErrors } = form;

  // The server's "not available" is about one window, also when only its length changes.
  useEffect(() => {
    if (getFieldState('start').error?.type === 'server') clearErrors('start');
  }, [window?.end, getFieldState, clearErrors]);

  return (
    <>
      <DateTimeField name="start" label={t('parking.from')} min={useToday()} />
      <NumberField
        name="hours"
        label={t('parking.howLong')}
        hint={window ? t('parking.endsAt', { end: format.dateTime(window.end) }) : undefined}
      />
    </>
  );
}
