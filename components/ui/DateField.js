import { useTranslation } from 'react-i18next';
import { readDate } from '../../domain/dates.js';
import { useFormat } from '../../hooks/useFormat';
import { CalendarButton, dayFirst } from './CalendarButton';
import { useField } from './Form';
import { TextField } from './TextField';

/** Says back the date as it was understood, so that a swapped day and month is seen. */
export function DateField({ name, hint, min, max, ...rest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange } = useField(name);
  const date = value ? readDate(value).value : undefined;
  return (
    <TextField
      name={name}
      display={dayFirst}
      placeholder={t('common.datePattern')}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      hint={[format.date(date), hint].filter(Boolean).join(' · ')}
      right={<CalendarButton date={date} min={min} max={max} onPick={onChange} />}
      {...rest}
    />
  );
}
