import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { countIn } from '../../../domain/parts/cart.js';
import { useCart } from '../../../hooks/owner/useCart';
import { IconButton } from '../../ui/IconButton';

export function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = countIn(useCart().cart);
  return (
    <IconButton
      icon="cart-outline"
      badge={count}
      label={t('cart.open', { count })}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
