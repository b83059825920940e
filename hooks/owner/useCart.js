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
import { newId } from '../../utils/newId';
import { useAccountValue } from '../useAccountValue';
import { useServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

export function useCart() {
  const { t } = useTranslation();
  const [cart, setCart, isLoaded] = useAccountValue('cart', EMPTY_CART);

  // The order's id is kept with the cart, so a lost reply makes one order even across a restart.
  const change = (edit) =>
    setCart((current) => ({ ...edit(current), orderId: newId() })).catch(showError);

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
    clear: () => change(() => EMPTY_CART),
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
  const { mutateAsync } = useServerMutation((body) => ({ path: '/orders', body }), {
    invalidates: ['/orders', '/parts'],
  });
  const { items, totalTzs: shownTotalTzs } = review;
  const place = (handover) => mutateAsync({ ...handover, id: cart.orderId, items, shownTotalTzs });
  return { ...review, online, place };
}
