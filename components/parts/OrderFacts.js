import { useTranslation } from 'react-i18next';
import { ORDER } from '../../constants/jobKinds';
import { ORDER_STEPS } from '../../domain/parts/orders.js';
import { useFormat } from '../../hooks/useFormat';
import { JobSteps } from '../jobs/JobSteps';
import { isProvider } from '../jobs/parties';
import { CallButton } from '../ui/CallButton';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { lineText } from './orderWords';

function PaymentRow({ order: { payment, status } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!payment && status === 'cancelled') return null;
  const paid = payment && [t(`payments.method.${payment.method}`), format.dateTime(payment.at)];
  return (
    <ListRow
      icon={paid ? 'checkmark-circle-outline' : 'cash-outline'}
      tone={paid ? 'good' : 'neutral'}
      title={paid ? t('orders.paid') : t('orders.unpaid')}
      subtitle={paid?.join(' · ')}
    />
  );
}

export function OrderFacts({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = format.money(order.totalTzs);
  const isDelivery = order.delivery === 'delivery';
  const call = isProvider(order)
    ? { label: t('orders.callCustomer'), phone: order.phone ?? order.owner.phone }
    : { label: t('orders.callSupplier'), phone: order.provider.phone };
  return (
    <>
      <JobSteps kind={ORDER} job={order} path={ORDER_STEPS} />
      {order.status === 'placed' && !isProvider(order) && <Notice message={t('orders.waiting')} />}
      {order.payment && order.status === 'cancelled' ? (
        <Notice tone="warning" message={t('orders.refund', { total })} />
      ) : null}
      <Card>
        {order.items.map((item) => (
          <DetailRow
            key={item.partId}
            label={lineText(item, t)}
            value={format.money(item.qty * item.priceTzs)}
          />
        ))}
        <Divider dashed />
        <DetailRow total label={t('payments.total')} value={total} />
      </Card>
      <Card>
        <ListRow
          icon={isDelivery ? 'bicycle-outline' : 'storefront-outline'}
          title={t(`orders.delivery.${order.delivery}`)}
          subtitle={isDelivery ? order.address : order.provider.address}
        />
        <PaymentRow order={order} />
        <CallButton {...call} />
      </Card>
    </>
  );
}
