import { useTranslation } from 'react-i18next';
import { weekdayName } from '../../domain/formatDate.js';
import { MAX_BAYS, USUAL_DAY } from '../../domain/garages/hours.js';
import { readTime } from '../../domain/readTime.js';
import { swahiliTime } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldFrame } from '../ui/FieldFrame';
import { useField } from '../ui/Form';
import { Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { SwitchField } from '../ui/SwitchField';
import { TextField } from '../ui/TextField';

const LATER_DAYS = [1, 2, 3, 4, 5, 6];

/** In the form a closed day keeps its times, for when it is switched on again. */
export const weekToEdit = (hours) =>
  hours.map((day) => ({ ...(day ?? USUAL_DAY), isOpen: Boolean(day) }));
export const editedWeek = (days) => days.map((day) => (day.isOpen ? day : null));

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

function DayFields({ index }) {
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

/** The form's `hours`. */
export function WeekFields({ form }) {
  const { t } = useTranslation();

  function copyMonday() {
    for (const part of ['opens', 'closes']) {
      const time = form.getValues(`hours.0.${part}`);
      for (const day of LATER_DAYS)
        form.setValue(`hours.${day}.${part}`, time, { shouldDirty: true });
    }
  }

  return (
    <Card>
      <DayFields index={0} />
      <Button variant="link" label={t('garages.copyMonday')} onPress={copyMonday} />
      {LATER_DAYS.map((index) => (
        <DayFields key={index} index={index} />
      ))}
    </Card>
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
