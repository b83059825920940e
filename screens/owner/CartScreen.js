import { useTranslation } from 'react-i18next';
import { Checkout } from '../../components/owner/parts/Checkout';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loading } from '../../components/ui/Loading';
import { Screen } from '../../components/ui/Screen';
import { useCart } from '../../hooks/owner/useCart';

export default function CartScreen({ navigation }) {
  const { t } = useTranslation();
  const { cart, isLoaded, clear } = useCart();

  function showOrder({ id }) {
    navigation.replace('Order', { id });
    return clear();
  }

  if (cart.lines.length > 0) return <Checkout cart={cart} onPlaced={showOrder} />;
  return (
    <Screen title={t('cart.title')}>
      {isLoaded ? (
        <EmptyState
          icon="cart-outline"
          title={t('cart.empty')}
          message={t('cart.emptyHelp')}
          action={{ label: t('cart.toShop'), onPress: () => navigation.popTo('PartsShop') }}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
