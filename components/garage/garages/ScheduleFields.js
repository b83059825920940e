import { useTranslation } from 'react-i18next';
import { readDate } from '../../../domain/dates.js';
import { weekdayName } from '../../../domain/formatDate.js';
import { MAX_BAYS } from '../../../domain/garages/hours.js';
import { readTime } from '../../../domain/readTime.js';
import { swahiliTime } from '../../../domain/time.js';
import { useFormat } from '../../../hooks/useFormat';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { DateField } from '../../ui/DateField';
import { FieldFrame } from '../../ui/FieldFrame';
import { useField } from '../../ui/Form';
import { Row } from '../../ui/Row';
import { Stepper } from '../../ui/Stepper';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';

/** In Swahili it says the time back, so that "2:00" meant as morning is seen to be night. */
function TimeField({ name, label, dayName }) {
  const { language } = useFormat();
  const { value } = readTime(useField(name).value);
  return (
    <TextField
      grow
      name={name}
      label={label}
      aria-label={`${dayName}: ${label}`}
      hint={language === 'sw' && value ? swahiliTime(value) : undefined}
      keyboardType="numbers-and-punctuation"
    />
  );
}

export function DayFields({ index }) {
  const { t } = useTranslation();
  const dayName = weekdayName(index + 1, useFormat().language);
  const name = `hours.${index}`;
  const isOpen = useField(`${name}.isOpen`).value;
  return (
    <>
      <SwitchField
        name={`${name}.isOpen`}
        label={dayName}
        hint={isOpen ? undefined : t('garages.closed')}
      />
      {isOpen ? (
        <Row>
          <TimeField name={`${name}.opens`} label={t('garages.opens')} dayName={dayName} />
          <TimeField name={`${name}.closes`} label={t('garages.closes')} dayName={dayName} />
        </Row>
      ) : null}
    </>
  );
}

export function BaysField() {
  const { t } = useTranslation();
  const { value, onChange } = useField('bays');
  return (
    <FieldFrame label={t('garages.bays')} hint={t('garages.baysHint')}>
      <Stepper label={t('garages.bays')} value={value} onChange={onChange} min={1} max={MAX_BAYS} />
    </FieldFrame>
  );
}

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
