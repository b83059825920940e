import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../context/dialogs';
import { RESOURCES } from '../../domain/records/resources.js';
import { useRecordEdits } from '../useRecordEdits';
import { useZodForm } from '../useZodForm';

const reminderFields = RESOURCES.reminders.fields;
const leadOnly = reminderFields.pick({ leadDays: true });
const interval = RESOURCES.vehicles.fields.pick({ serviceEveryMonths: true, serviceEveryKm: true });
const SCHEMAS = {
  document: leadOnly,
  service: leadOnly.merge(interval),
  custom: reminderFields
    .pick({ title: true, dueDate: true, repeatMonths: true, leadDays: true })
    .refine(({ title }) => title, { path: ['title'], message: 'required' }),
};

const valuesOf = ({ reminder, stored, vehicle }) => ({
  title: stored?.title ?? null,
  dueDate: reminder?.dueDate ?? null,
  repeatMonths: stored?.repeatMonths ?? null,
  leadDays: stored?.leadDays ?? (reminder?.followsSetting === false ? reminder.leadDays : null),
  serviceEveryMonths: vehicle.serviceEveryMonths,
  serviceEveryKm: vehicle.serviceEveryKm,
});

function editsFor({ source, reminder, vehicle }, fields, opened) {
  if (source === 'custom' && !reminder) {
    const created = { ...fields, vehicleId: vehicle.id };
    return [{ resource: 'reminders', action: 'create', fields: created }];
  }
  // A new rhythm counts from the date on the form, not from the first one long ago.
  const restarts = source === 'custom' && fields.repeatMonths !== opened.repeatMonths;
  const before = restarts ? { ...opened, dueDate: null } : opened;
  const update = { action: 'update', recordId: reminder?.id ?? vehicle.id, fields, before };
  const resources = source === 'service' ? ['vehicles', 'reminders'] : ['reminders'];
  return resources.map((resource) => ({ ...update, resource }));
}

/** `target` comes from useReminderTarget, once it has loaded. */
export function useReminderForm(target, onDone) {
  const { t } = useTranslation();
  const { save } = useRecordEdits();
  const [opened] = useState(() => valuesOf(target));

  const form = useZodForm({
    schema: SCHEMAS[target.source],
    defaults: opened,
    async onSubmit(fields) {
      await save(editsFor(target, fields, opened));
      toast(t('common.saved'));
      onDone();
    },
  });

  async function remove() {
    const question = { title: t('reminders.deleteQuestion'), confirmLabel: t('common.delete') };
    if (!(await confirm({ ...question, danger: true }))) return;
    await save([{ resource: 'reminders', action: 'delete', recordId: target.reminder.id }]);
    form.allowLeave();
    onDone();
  }

  return { form, remove };
}
