import { useTranslation } from 'react-i18next';
import { ORDER } from '../../constants/jobKinds';
import { holdsStock } from '../../domain/parts/orders.js';
import { useFormat } from '../../hooks/useFormat';
import { MoveButtons } from '../jobs/MoveButtons';
import { isProvider } from '../jobs/parties';
import { RecordPayment } from '../jobs/RecordPayment';

export function OrderActions({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isSupplier = isProvider(order);
  const total = format.money(order.totalTzs);
  return (
    <>
      <RecordPayment
        kind={ORDER}
        job={order}
        subjectType="order"
        amountTzs={order.totalTzs}
        isPayable={isSupplier && holdsStock(order.status)}
        variant="dark"
      />
      <MoveButtons
        kind={ORDER}
        job={order}
        asksReason={isSupplier}
        warning={order.payment ? t('orders.cancelPaid', { total }) : undefined}
      />
    </>
  );
}
