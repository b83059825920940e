import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readDate } from '../../domain/dates.js';
import { readTime } from '../../domain/readTime.js';
import { dateInTanzania, instantInTanzania, timeInTanzania } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { errorText } from '../../utils/i18n';
import { CalendarButton, dayFirst } from './CalendarButton';
import { FieldFrame } from './FieldFrame';
import { useField } from './Form';
import { Input } from './Input';
import { useNarrow } from './layout';
import { PickerButton } from './PickerButton';
import { Row } from './Row';

const textsOf = (instant) => ({
  date: instant ? dayFirst(dateInTanzania(instant)) : '',
  time: instant ? timeInTanzania(instant) : '',
});

/** The instant or, while it cannot be read, the text itself, which every schema then refuses. */
function valueOf(texts) {
  const [date, time] = [readDate(texts.date).value, readTime(texts.time).value];
  return date && time ? instantInTanzania(date, time) : `${texts.date} ${texts.time}`.trim();
}

export function DateTimeField({ name, label, hint, min, max }) {
  const { t } = useTranslation();
  const narrow = useNarrow();
  const format = useFormat();
  const { value, onChange, attach, error } = useField(name);
  const [typed, setTyped] = useState(null);
  const texts = typed && valueOf(typed) === value ? typed : textsOf(value);
  const date = readDate(texts.date);
  const time = readTime(texts.time);
  const problem = date.problem ?? time.problem;

  function change(part) {
    const next = { ...texts, ...part };
    setTyped(next);
    onChange(valueOf(next));
  }

  return (
    <FieldFrame
      label={label}
      hint={[!problem && format.dateTime(value), hint ?? t('common.eastAfricaTime')]
        .filter(Boolean)
        .join(' · ')}
      error={error && problem ? errorText(problem) : error}
    >
      <Row wrap>
        <Input
          ref={attach}
          hideLabel
          basis={narrow ? '100%' : 160}
          label={t('common.dateOf', { label })}
          placeholder={t('common.datePattern')}
          keyboardType="numbers-and-punctuation"
          value={texts.date}
          onChangeText={(text) => change({ date: text })}
          right={
            <CalendarButton
              date={date.value}
              min={min}
              max={max}
              onPick={(picked) => change({ date: dayFirst(picked) })}
            />
          }
        />
        <Input
          hideLabel
          basis={114}
          label={t('common.timeOf', { label })}
          placeholder="14:30"
          keyboardType="numbers-and-punctuation"
          value={texts.time}
          onChangeText={(text) => change({ time: text })}
          right={
            <PickerButton
              mode="time"
              icon="time-outline"
              label={t('common.openClock')}
              value={time.value ?? '08:00'}
              isSet={Boolean(time.value)}
              onPick={(picked) => change({ time: picked })}
            />
          }
        />
      </Row>
    </FieldFrame>
  );
}
