import { useTranslation } from 'react-i18next';
import { readDate } from '../../../domain/dates.js';
import { useFormat } from '../../../hooks/useFormat';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { DateField } from '../../ui/DateField';
import { FieldFrame } from '../../ui/FieldFrame';
import { useField } from '../../ui/Form';

export function ClosedDaysFields({ today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = useField('closedDays');
  const next = useField('nextClosedDay');
  const typed = readDate(next.value).value;

  function add() {
    days.onChange([...new Set([...days.value, typed])].sort());
    next.onChange('');
  }

  return (
    <FieldFrame error={days.error}>
      <DateField
        name="nextClosedDay"
        label={t('garages.closedDay')}
        hint={t('garages.closedDayHint')}
        min={today}
      />
      <Button
        variant="quiet"
        icon="add"
        label={t('garages.addClosedDay')}
        disabled={!typed || typed < today}
        onPress={add}
      />
      <ChipRow>
        {days.value.map((date) => (
          <Chip
            key={date}
            icon="close"
            label={format.date(date)}
            aria-label={t('garages.removeClosedDay', { date: format.date(date) })}
            onPress={() => days.onChange(days.value.filter((other) => other !== date))}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
