import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ORDER } from '../../constants/jobKinds';
import { holdsStock } from '../../domain/parts/orders.js';
import { useRecordPayment } from '../../hooks/providers/useRecordPayment';
import { useFormat } from '../../hooks/useFormat';
import { MoveButtons } from '../jobs/MoveButtons';
import { isProvider } from '../jobs/parties';
import { PaymentSheet } from '../providers/PaymentSheet';
import { Button } from '../ui/Button';

export function OrderActions({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecordPayment([ORDER.path]);
  const [isPaying, setPaying] = useState(false);
  const isSupplier = isProvider(order);
  const total = format.money(order.totalTzs);
  return (
    <>
      {isSupplier && holdsStock(order.status) && !order.payment ? (
        <Button variant="dark" label={t('payments.record')} onPress={() => setPaying(true)} />
      ) : null}
      <MoveButtons
        kind={ORDER}
        job={order}
        asksReason={isSupplier}
        warning={order.payment ? t('orders.cancelPaid', { total }) : undefined}
      />
      <PaymentSheet
        visible={isPaying}
        amountTzs={order.totalTzs}
        onRecord={(method) => record({ subjectType: 'order', subjectId: order.id, method })}
        onClose={() => setPaying(false)}
      />
    </>
  );
}
