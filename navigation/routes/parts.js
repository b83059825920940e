export const partsRoutes = [
  {
    name: 'PartsShop',
    path: 'parts',
    load: () => import('../../screens/owner/PartsShopScreen'),
    service: { label: 'parts.shop', hint: 'parts.shopHint', icon: 'cog-outline' },
  },
  {
    name: 'PartDetail',
    path: 'parts/:partId',
    load: () => import('../../screens/owner/PartDetailScreen'),
  },
  { name: 'Cart', path: 'cart', load: () => import('../../screens/owner/CartScreen') },
  {
    name: 'MyOrders',
    path: 'orders',
    load: () => import('../../screens/owner/MyOrdersScreen'),
    activity: { label: 'orders.mine', icon: 'cube-outline' },
  },
  { name: 'Order', path: 'orders/:id', load: () => import('../../screens/owner/OrderScreen') },
  {
    name: 'SupplierOrders',
    path: 'supplier',
    load: () => import('../../screens/supplier/SupplierOrdersScreen'),
    tab: { role: 'supplier', order: 1, icon: 'cube-outline', label: 'orders.title' },
  },
  {
    name: 'SupplierParts',
    path: 'supplier/parts',
    load: () => import('../../screens/supplier/SupplierPartsScreen'),
    tab: { role: 'supplier', order: 2, icon: 'cog-outline', label: 'parts.mine.tab' },
  },
  {
    name: 'PartForm',
    path: 'supplier/part',
    load: () => import('../../screens/supplier/PartFormScreen'),
  },
];
