import { useTranslation } from 'react-i18next';
import { otherPartyName } from '../../components/jobs/parties';
import { OrderActions } from '../../components/parts/OrderActions';
import { OrderFacts } from '../../components/parts/OrderFacts';
import { orderTitle } from '../../components/parts/orderWords';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ORDER } from '../../constants/jobKinds';
import { useJob } from '../../hooks/jobs/useJobs';

/** For the buyer and the supplier alike. */
export default function OrderScreen({ route }) {
  const { t } = useTranslation();
  const query = useJob(ORDER, route.params.id);
  const order = query.data;
  return (
    <Screen
      title={order ? orderTitle(order, t) : t('orders.one')}
      subtitle={order && otherPartyName(order, t)}
      footer={order && <OrderActions order={order} />}
    >
      <QueryState query={query}>{(loaded) => <OrderFacts order={loaded} />}</QueryState>
    </Screen>
  );
}
