import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../context/dialogs';
import { billCorrectionFields, formatBillNumber } from '../../../domain/bills/bill.js';
import { useCorrectBill } from '../../../hooks/garage/useBills';
import { useZodForm } from '../../../hooks/useZodForm';
import { Form } from '../../ui/Form';
import { MoneyField } from '../../ui/MoneyField';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { ItemList, RunningTotal } from '../bookings/ItemList';
import { NextServiceFields } from './NextServiceFields';

export function BillForm({ bill, onDone }) {
  const { t } = useTranslation();
  const correct = useCorrectBill(bill.bookingId);
  // The version that the fields began from, even once a newer one has been fetched.
  const [seen] = useState(bill.versions.at(-1));
  const form = useZodForm({
    schema: billCorrectionFields,
    defaults: {
      items: seen.items,
      discountTzs: seen.discountTzs || '',
      nextServiceDate: seen.nextServiceDate ?? '',
      nextServiceKm: seen.nextServiceKm ?? '',
      reason: '',
    },
    async onSubmit(values) {
      await correct({ version: seen.version, ...values });
      toast(t('bills.correct.done'), { tone: 'good' });
      onDone();
    },
  });
  return (
    <Screen
      backIcon="close"
      title={t('bills.correct.open')}
      subtitle={t('bills.title', { number: formatBillNumber(bill.number) })}
      footer={
        <>
          <RunningTotal control={form.control} />
          <SubmitButton form={form} />
        </>
      }
    >
      <Form form={form}>
        <Text variant="caption">{t('bills.correct.help')}</Text>
        <ItemList control={form.control} />
        <MoneyField name="discountTzs" label={t('bills.discount')} hint={t('common.optional')} />
        <NextServiceFields />
        <TextField name="reason" label={t('bills.correct.reason')} hint={t('common.optional')} />
      </Form>
    </Screen>
  );
}
