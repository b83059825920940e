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

const USUAL_BREAK = { breakStarts: '13:00', breakEnds: '14:00' };
const LATER_DAYS = [1, 2, 3, 4, 5, 6];

/** In the form a closed day keeps its times, for when it is switched on again. */
export const weekToEdit = (hours) =>
  hours.map((day) => ({
    ...USUAL_BREAK,
    ...(day ?? USUAL_DAY),
    isOpen: Boolean(day),
    hasBreak: Boolean(day?.breakStarts),
  }));
export const editedWeek = (days) =>
  days.map(({ isOpen, hasBreak, breakStarts, breakEnds, ...day }) =>
    isOpen ? { ...day, ...(hasBreak && { breakStarts, breakEnds }) } : null,
  );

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

function BreakFields({ name, dayName }) {
  const { t } = useTranslation();
  const { value: hasBreak, onChange } = useField(`${name}.hasBreak`);
  const label = hasBreak ? t('board.break.remove') : t('board.break.add');
  return (
    <>
      {hasBreak ? (
        <Row>
          <TimeField
            name={`${name}.breakStarts`}
            label={t('board.break.starts')}
            dayName={dayName}
          />
          <TimeField name={`${name}.breakEnds`} label={t('board.break.ends')} dayName={dayName} />
        </Row>
      ) : null}
      <Button
        variant="link"
        label={label}
        aria-label={`${label}: ${dayName}`}
        onPress={() => onChange(!hasBreak)}
      />
    </>
  );
}

function DayFields({ index, withBreaks }) {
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
      {isOpen && withBreaks ? <BreakFields name={name} dayName={dayName} /> : null}
    </>
  );
}

/** The form's `hours`. */
export function WeekFields({ form, withBreaks }) {
  const { t } = useTranslation();

  function copyMonday() {
    for (const part of ['opens', 'closes', 'hasBreak', 'breakStarts', 'breakEnds']) {
      const time = form.getValues(`hours.0.${part}`);
      for (const day of LATER_DAYS)
        form.setValue(`hours.${day}.${part}`, time, { shouldDirty: true });
    }
  }

  return (
    <Card>
      <DayFields index={0} withBreaks={withBreaks} />
      <Button variant="link" label={t('garages.copyMonday')} onPress={copyMonday} />
      {LATER_DAYS.map((index) => (
        <DayFields key={index} index={index} withBreaks={withBreaks} />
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
