import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PAYMENT_METHODS, paymentMethod } from '../../domain/providers/payments.js';
import { useFormat } from '../../hooks/useFormat';
import { useZodForm } from '../../hooks/useZodForm';
import { Card } from '../ui/Card';
import { ChoiceField } from '../ui/ChoiceField';
import { DetailRow } from '../ui/DetailRow';
import { Form } from '../ui/Form';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';

const schema = z.object({ method: paymentMethod });

export function MethodField() {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.method.${value}`) }));
  return (
    <ChoiceField
      name="method"
      label={t('payments.paidBy')}
      hint={t('payments.onlyRecorded')}
      options={options}
    />
  );
}

/** Asks how `amountTzs` was paid, awaits `onRecord(method)` and closes. Children go above the total. */
export function PaymentSheet({
  amountTzs,
  recorded = 'cash',
  onRecord,
  onClose,
  confirmLabel,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useZodForm({
    schema,
    defaults: { method: recorded },
    guard: false,
    async onSubmit({ method }, { reset }) {
      await onRecord(method);
      reset();
      onClose();
    },
  });
  return (
    <Sheet
      title={t('payments.record')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={confirmLabel ?? t('payments.record')} />}
      {...sheet}
    >
      <Card inset>
        {children}
        <DetailRow total label={t('payments.total')} value={format.money(amountTzs)} />
      </Card>
      <Form form={form}>
        <MethodField />
      </Form>
    </Sheet>
  );
}
