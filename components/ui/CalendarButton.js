import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dateInTanzania } from '../../domain/time.js';
import { currentMillis } from '../../store/clock';
import { PickerButton } from './PickerButton';

/** `2026-03-05` as it is typed: `05/03/2026`. */
export const dayFirst = (date) => date.replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$3/$2/$1');

export function CalendarButton({ date, ...rest }) {
  const { t } = useTranslation();
  const [today] = useState(() => dateInTanzania(currentMillis()));
  return (
    <PickerButton
      mode="date"
      icon="calendar-outline"
      label={t('common.openCalendar')}
      value={date ?? today}
      isSet={Boolean(date)}
      {...rest}
    />
  );
}
