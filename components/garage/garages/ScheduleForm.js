import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { date, optional } from '../../../domain/fields.js';
import { scheduleFields, SLOT_LENGTHS } from '../../../domain/garages/hours.js';
import { useGarageSettings } from '../../../hooks/garage/useGarageSettings';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { BaysField, editedWeek, WeekFields, weekToEdit } from '../../garages/WeekFields';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SideBySide } from '../../ui/SideBySide';
import { SubmitButton } from '../../ui/SubmitButton';
import { ClosedDaysFields } from './ClosedDaysFields';

const schemaOn = (today) =>
  z.preprocess(
    (values) => ({ ...values, hours: editedWeek(values.hours) }),
    scheduleFields.extend({
      nextClosedDay: optional(date.refine((day) => day >= today, 'closed_day_past')),
    }),
  );

export function ScheduleForm({ garage, onSaved }) {
  const { t } = useTranslation();
  const today = useToday();
  const { saveSchedule } = useGarageSettings(garage.id);
  const form = useZodForm({
    schema: schemaOn(today),
    defaults: {
      hours: weekToEdit(garage.hours),
      closedDays: garage.closedDays.filter((day) => day >= today),
      nextClosedDay: '',
      slotMinutes: garage.slotMinutes,
      bays: garage.bays,
    },
    // A day that was typed and not yet added counts too.
    onSubmit: ({ nextClosedDay, closedDays, ...rest }) =>
      saveSchedule({ ...rest, closedDays: closedDays.concat(nextClosedDay ?? []) }).then(onSaved),
  });

  const lengths = [...new Set([...SLOT_LENGTHS, garage.slotMinutes])].map((minutes) => ({
    value: minutes,
    label: t('garages.minutes', { minutes }),
  }));
  return (
    <Screen
      wide
      title={t('garages.hours')}
      subtitle={t('garages.clockHint')}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        <SideBySide>
          <WeekFields withBreaks form={form} />
          <>
            <Card>
              <ChoiceField name="slotMinutes" label={t('garages.slotLength')} options={lengths} />
              <BaysField />
            </Card>
            <Card>
              <ClosedDaysFields today={today} />
            </Card>
            <Notice tone="neutral" message={t('garages.bookingsStay')} />
          </>
        </SideBySide>
      </Form>
    </Screen>
  );
}
