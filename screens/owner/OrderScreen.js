import { useTranslation } from 'react-i18next';
import { OrderActions } from '../../components/parts/OrderActions';
import { OrderFacts } from '../../components/parts/OrderFacts';
import { orderTitle, otherPartyOf } from '../../components/parts/orderWords';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ORDERS } from '../../constants/orders';
import { useJob } from '../../hooks/jobs/useJobs';

/** For the buyer and the supplier alike. */
export default function OrderScreen({ route }) {
  const { t } = useTranslation();
  const query = useJob(ORDERS, route.params.id, { keepOffline: true });
  const order = query.data;
  return (
    <Screen
      title={order ? orderTitle(order, t) : t('orders.one')}
      subtitle={order && otherPartyOf(order, t)}
      footer={order && <OrderActions order={order} />}
    >
      <QueryState query={query}>{(loaded) => <OrderFacts order={loaded} />}</QueryState>
    </Screen>
  );
}
