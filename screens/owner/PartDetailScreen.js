import { useTranslation } from 'react-i18next';
import { AddToCart } from '../../components/owner/parts/AddToCart';
import { CartButton } from '../../components/owner/parts/CartButton';
import { PartFacts } from '../../components/owner/parts/PartFacts';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { usePart } from '../../hooks/owner/useParts';

export default function PartDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = usePart(route.params.partId);
  const isGone = query.error?.status === 404;
  const part = isGone ? undefined : query.data;
  const toShop = { label: t('cart.toShop'), onPress: () => navigation.popTo('PartsShop') };
  return (
    <Screen
      title={part?.name ?? t('parts.part')}
      actions={[<CartButton key="cart" />]}
      footer={part && <AddToCart part={part} />}
    >
      {isGone ? (
        <EmptyState icon="cog-outline" title={t('parts.gone')} action={toShop} />
      ) : (
        <QueryState query={query}>{(loaded) => <PartFacts part={loaded} />}</QueryState>
      )}
    </Screen>
  );
}
