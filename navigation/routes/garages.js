export const garagesRoutes = [
  {
    name: 'GarageSearch',
    path: 'garages',
    chunk: 'owner',
    ahead: 'owner',
    service: { label: 'garages.find', hint: 'garages.findHint', icon: 'construct-outline' },
  },
  { name: 'GarageProfile', path: 'garages/:garageId', chunk: 'owner' },
  {
    name: 'GarageReviews',
    path: 'garage/reviews',
    chunk: 'workshop',
    tab: { role: 'garage', order: 3, icon: 'star-outline', label: 'reviews.title' },
  },
  {
    name: 'GarageSettings',
    path: 'garage/profile',
    chunk: 'workshop',
    tab: { role: 'garage', order: 4, icon: 'storefront-outline', label: 'providers.role.garage' },
  },
  { name: 'GarageHours', path: 'garage/hours', chunk: 'workshop' },
];
