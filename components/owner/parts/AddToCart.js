import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { quantityIn } from '../../../domain/parts/cart.js';
import { useCart } from '../../../hooks/owner/useCart';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { QuantityStepper } from './QuantityStepper';

export function AddToCart({ part }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cart, isLoaded, setQuantity } = useCart();
  const qty = Math.min(quantityIn(cart, part.id), part.stock);
  if (qty === 0) {
    return (
      <Button
        icon="cart-outline"
        label={part.stock > 0 ? t('cart.add') : t('parts.soldOut')}
        disabled={!isLoaded || part.stock === 0}
        onPress={() => setQuantity(part, 1)}
      />
    );
  }
  return (
    <Row gap="md">
      <QuantityStepper part={part} qty={qty} min={0} />
      <Button grow label={t('cart.view')} onPress={() => navigation.navigate('Cart')} />
    </Row>
  );
}
