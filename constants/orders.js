export const ORDERS = { path: '/orders', event: 'order.updated', texts: 'orders' };
