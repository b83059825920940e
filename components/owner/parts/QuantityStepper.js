import { useCart } from '../../../hooks/owner/useCart';
import { Stepper } from '../../ui/Stepper';

/** It has no `max`: the cart caps a press past the stock, and says why. */
export function QuantityStepper({ part, qty, min }) {
  const { setQuantity } = useCart();
  return (
    <Stepper
      label={part.name}
      value={qty}
      min={min}
      onChange={(wanted) => setQuantity(part, wanted)}
    />
  );
}
