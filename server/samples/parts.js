// For tests, the benchmark and the demo.
import { addProvider } from './providers.js';

export const SAMPLE_PART = {
  name: 'Front brake pads',
  category: 'brakes',
  compatibleMakes: ['Toyota'],
  priceTzs: 85000,
  stock: 2,
};

/** An approved supplier's client, with its `profile` and `addPart(fields)`. */
export async function addSupplier(app, account, fields) {
  return Object.assign(account, {
    profile: await addProvider(app, account, 'supplier', fields),
    addPart: (part) => account.create('/parts', { ...SAMPLE_PART, ...part }),
  });
}

/** The body of an order for pickup: `orderOf([pads, 2], [filter, 1])`. */
export const orderOf = (...lines) => ({
  delivery: 'pickup',
  items: lines.map(([part, qty]) => ({ partId: part.id, qty })),
});
