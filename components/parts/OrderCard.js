import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ORDERS } from '../../constants/orders';
import { holdsStock } from '../../domain/parts/orders.js';
import { useFormat } from '../../hooks/useFormat';
import { JobCard } from '../jobs/JobCard';
import { itemsText, orderTitle, otherPartyOf } from './orderWords';

export function OrderCard({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const unpaid = holdsStock(order.status) && t('orders.unpaid');
  const terms = [
    format.money(order.totalTzs),
    t(`orders.delivery.${order.delivery}`),
    order.payment ? t('orders.paid') : unpaid,
  ];
  return (
    <JobCard
      kind={ORDERS}
      job={order}
      title={itemsText(order, t)}
      lines={[
        otherPartyOf(order, t),
        terms.filter(Boolean).join(' · '),
        `${orderTitle(order, t)} · ${format.date(order.createdAt)}`,
      ]}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    />
  );
}
