import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { termsOf } from '../../domain/money/hesabu.js';
import { RESOURCES } from '../../domain/records/resources.js';
import { DAYS_PER } from '../../domain/records/resources/hesabu.js';
import { invalid } from '../../domain/refusal.js';
import { useRecordEdits } from '../../hooks/useRecordEdits';
import { useToday } from '../../hooks/useToday';
import { useZodForm } from '../../hooks/useZodForm';
import { DeleteEntryButton } from '../driving/DeleteEntryButton';
import { ChoiceField } from '../ui/ChoiceField';
import { DateField } from '../ui/DateField';
import { Form } from '../ui/Form';
import { MoneyField } from '../ui/MoneyField';
import { Notice } from '../ui/Notice';
import { Plate } from '../ui/Plate';
import { Screen } from '../ui/Screen';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';

function RateFields({ isNew }) {
  const { t } = useTranslation();
  const options = Object.keys(DAYS_PER).map((value) => ({
    value,
    label: t(`hesabu.form.${value}`),
  }));
  return (
    <>
      {!isNew && <Notice message={t('hesabu.form.corrects')} />}
      <MoneyField name="amountTzs" label={t('sync.field.amountTzs')} autoFocus={isNew} />
      <ChoiceField name="per" label={t('sync.field.per')} options={options} />
      <DateField name="date" label={t('hesabu.form.from')} hint={t('hesabu.form.fromHint')} />
      <MoneyField
        name="totalTzs"
        label={t('hesabu.form.total')}
        hint={t('hesabu.form.totalHint')}
      />
    </>
  );
}

function ExcuseFields() {
  const { t } = useTranslation();
  return (
    <>
      <DateField name="date" label={t('hesabu.form.from')} />
      <DateField name="until" label={t('hesabu.form.until')} />
      <TextField name="note" label={t('sync.field.note')} />
    </>
  );
}

/** Adds a rate or excused days to a driver's `turn`, or corrects `entry`. */
export function TermsForm({ record, turn, resource, entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { save } = useRecordEdits();
  const today = useToday();
  const [before] = useState(entry);
  const { fields: schema, defaults: blank, check } = RESOURCES[resource];

  async function onSubmit(values) {
    const isOutside =
      (values.until ?? values.date) < turn.since || (turn.lastDay && values.date > turn.lastDay);
    const problems = isOutside ? { date: 'outside_turn' } : check(values);
    if (problems) throw invalid(problems);
    const fields = { ...values, vehicleId: turn.vehicleId, assignmentId: turn.id };
    await save([
      { resource, action: before ? 'update' : 'create', recordId: before?.id, fields, before },
    ]);
    navigation.goBack();
  }

  // A mkataba goes on under a new rate unless its total is cleared.
  const { per = 'day', totalTzs = null } = termsOf(record, turn).rates.at(-1) ?? {};
  const date = turn.since > today ? turn.since : today;
  const form = useZodForm({
    schema,
    defaults: { ...blank, date, per, totalTzs, ...before },
    onSubmit,
  });
  return (
    <Screen
      title={t(`hesabu.form.${resource}`)}
      subtitle={turn.name}
      right={<Plate plate={record.vehicle.plate} />}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        {resource === 'rates' ? <RateFields isNew={!before} /> : <ExcuseFields />}
      </Form>
      {before && (
        <DeleteEntryButton
          {...{ record, resource }}
          entry={before}
          message={t('hesabu.form.deleteHelp')}
        />
      )}
    </Screen>
  );
}
