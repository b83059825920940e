import { useTranslation } from 'react-i18next';
import { confirm, showError, toast } from '../../context/dialogs';
import {
  EMPTY_CART,
  isFromOtherSupplier,
  reviewCart,
  withoutPart,
  withQuantity,
} from '../../domain/parts/cart.js';
import { useConnection } from '../../store/connection';
import { useAccountValue } from '../useAccountValue';
import { useServerCreate } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

// A cart stored by 0.1.0 has only the id that its order was, or would be, sent under.
const attemptOf = ({ attempt, orderId }) => attempt ?? { id: orderId };

export function useCart() {
  const { t } = useTranslation();
  const [cart, setCart, isLoaded] = useAccountValue('cart', EMPTY_CART);

  // An unanswered order is kept with the cart, so neither a change nor a restart can order twice.
  const change = (edit) =>
    setCart((current) => ({ ...edit(current), attempt: attemptOf(current) })).catch(showError);

  const agreesToStartAgain = () =>
    confirm({
      title: t('cart.otherSupplier'),
      message: t('cart.otherSupplierHelp', { name: cart.supplier?.businessName }),
      confirmLabel: t('cart.startNew'),
    });

  async function setQuantity(part, wanted) {
    if (isFromOtherSupplier(cart, part) && !(await agreesToStartAgain())) return;
    await change((current) => withQuantity(current, part, wanted));
    if (wanted > part.stock) toast(t('cart.capped', { stock: part.stock }), { tone: 'warning' });
  }

  return {
    cart,
    isLoaded,
    setQuantity,
    remove: (partId) => change((current) => withoutPart(current, partId)),
    clear: () => setCart(EMPTY_CART).catch(showError),
    keepAttempt: (attempt) => setCart((current) => ({ ...current, attempt })).catch(console.warn),
  };
}

/** The cart against today's prices and stock, and `place(handover)`, which orders just that. */
export function useCheckout(cart) {
  const online = useConnection((connection) => connection.online);
  const ids = cart.lines.map(({ part }) => part.id).join(',');
  const query = useServerQuery('/parts', {
    params: { ids },
    enabled: ids !== '',
    gcTime: 0,
    keepPrevious: true,
  });
  const review = reviewCart(cart, query.data?.items);
  const { mutateAsync } = useServerCreate('/orders', {
    invalidates: ['/orders', '/parts'],
    mayBeAnother: true,
    kept: { attempt: attemptOf(cart), save: useCart().keepAttempt },
  });
  // The server ignores a line's name, which is there to show what arrived after a lost reply.
  const items = review.lines
    .filter(({ qty }) => qty > 0)
    .map(({ part, qty }) => ({
      partId: part.id,
      name: part.name,
      qty,
      shownPriceTzs: part.priceTzs,
    }));
  const place = (handover) => mutateAsync({ ...handover, items });
  return { ...review, online, place };
}
