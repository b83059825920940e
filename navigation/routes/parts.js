export const partsRoutes = [
  {
    name: 'PartsShop',
    path: 'parts',
    chunk: 'owner',
    service: { label: 'parts.shop', hint: 'parts.shopHint', icon: 'cog-outline' },
  },
  { name: 'PartDetail', path: 'parts/:partId', chunk: 'owner' },
  { name: 'Cart', path: 'cart', chunk: 'owner' },
  {
    name: 'MyOrders',
    path: 'orders',
    chunk: 'owner',
    activity: { label: 'orders.mine', icon: 'cube-outline' },
  },
  { name: 'Order', path: 'orders/:id', chunk: 'owner' },
  {
    name: 'SupplierOrders',
    path: 'supplier',
    chunk: 'supplier',
    tab: { role: 'supplier', order: 1, icon: 'cube-outline', label: 'orders.title' },
  },
  {
    name: 'SupplierParts',
    path: 'supplier/parts',
    chunk: 'supplier',
    tab: { role: 'supplier', order: 2, icon: 'cog-outline', label: 'parts.mine.tab' },
  },
  { name: 'PartForm', path: 'supplier/part', chunk: 'supplier' },
];
