import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ORDER } from '../../constants/jobKinds';
import { holdsStock } from '../../domain/parts/orders.js';
import { useFormat } from '../../hooks/useFormat';
import { JobCard } from '../jobs/JobCard';
import { otherPartyName } from '../jobs/parties';
import { itemsText, orderTitle } from './orderWords';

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
      kind={ORDER}
      job={order}
      title={itemsText(order, t)}
      lines={[
        otherPartyName(order, t),
        terms.filter(Boolean).join(' · '),
        `${orderTitle(order, t)} · ${format.date(order.createdAt)}`,
      ]}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    />
  );
}
