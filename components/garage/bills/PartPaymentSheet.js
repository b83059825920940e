import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toast } from '../../../context/dialogs';
import { formatBillNumber } from '../../../domain/bills/bill.js';
import { money } from '../../../domain/fields.js';
import { paymentMethod } from '../../../domain/providers/payments.js';
import { useCorrectPart, useRecordPart } from '../../../hooks/garage/useBills';
import { useFormat } from '../../../hooks/useFormat';
import { useZodForm } from '../../../hooks/useZodForm';
import { MethodField } from '../../providers/PaymentSheet';
import { Form } from '../../ui/Form';
import { MoneyField } from '../../ui/MoneyField';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';

const schema = z.object({ amountTzs: money, method: paymentMethod });

/** Records a payment, or corrects `payment`. Mounted for each use, so that it starts from the balance. */
export function PartPaymentSheet({ booking, payment, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecordPart();
  const correct = useCorrectPart(payment?.id);
  const { id: bookingId, billNumber, balanceTzs, plate } = booking;
  const form = useZodForm({
    schema,
    defaults: { amountTzs: payment?.amountTzs ?? balanceTzs, method: payment?.method ?? 'cash' },
    guard: false,
    async onSubmit(values) {
      await (payment ? correct(values) : record({ bookingId, ...values }));
      toast(t('bills.payment.recorded'), { tone: 'good' });
      onClose();
    },
  });
  const left = `${t('bills.balance')}: ${format.money(balanceTzs)}`;
  return (
    <Sheet
      visible
      onClose={onClose}
      title={payment ? t('bills.payment.correct') : t('payments.record')}
      subtitle={`${t('bills.title', { number: formatBillNumber(billNumber) })} · ${format.plate(plate)}`}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        <MoneyField
          name="amountTzs"
          label={t('bills.payment.amount')}
          hint={payment ? t('bills.payment.correctHint') : left}
        />
        <MethodField />
      </Form>
    </Sheet>
  );
}
