import { useTranslation } from 'react-i18next';
import { JobList } from '../../components/jobs/JobList';
import { OrderCard } from '../../components/parts/OrderCard';
import { Screen } from '../../components/ui/Screen';
import { ORDER } from '../../constants/jobKinds';

export default function MyOrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const action = {
    label: t('cart.toShop'),
    onPress: () => navigation.navigate('PartsShop', undefined, { pop: true }),
  };
  return (
    <Screen title={t('orders.mine')} scroll={false} actions={[{ ...action, icon: 'add' }]}>
      <JobList
        kind={ORDER}
        as="owner"
        renderJob={(order) => <OrderCard order={order} />}
        empty={{
          icon: 'cube-outline',
          title: t('orders.none'),
          message: t('orders.noneHelp'),
          action,
        }}
      />
    </Screen>
  );
}
