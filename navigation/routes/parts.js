export const partsRoutes = [
  {
    name: 'PartsShop',
    path: 'parts',
    folder: 'owner',
    service: { label: 'parts.shop', hint: 'parts.shopHint', icon: 'cog-outline' },
  },
  { name: 'PartDetail', path: 'parts/:partId', folder: 'owner' },
  { name: 'Cart', path: 'cart', folder: 'owner' },
  {
    name: 'MyOrders',
    path: 'orders',
    folder: 'owner',
    activity: { label: 'orders.mine', icon: 'cube-outline' },
  },
  { name: 'Order', path: 'orders/:id', folder: 'owner', tour: { id: ':order' } },
  {
    name: 'SupplierOrders',
    path: 'supplier',
    folder: 'supplier',
    tab: { role: 'supplier', order: 1, icon: 'cube-outline', label: 'orders.title' },
  },
  {
    name: 'SupplierParts',
    path: 'supplier/parts',
    folder: 'supplier',
    tab: { role: 'supplier', order: 2, icon: 'cog-outline', label: 'parts.mine.tab' },
  },
  { name: 'PartForm', path: 'supplier/part', folder: 'supplier', tour: { partId: ':part' } },
];
