export const garagesRoutes = [
  {
    name: 'GarageSearch',
    path: 'garages',
    folder: 'owner',
    ahead: 'owner',
    service: { label: 'garages.find', hint: 'garages.findHint', icon: 'construct-outline' },
  },
  { name: 'GarageProfile', path: 'garages/:garageId', folder: 'owner' },
  { name: 'GarageReviews', path: 'garage/reviews', folder: 'garage' },
  {
    name: 'GarageSettings',
    path: 'garage/profile',
    folder: 'garage',
    tab: { role: 'garage', order: 4, icon: 'storefront-outline', label: 'providers.role.garage' },
  },
  { name: 'GarageHours', path: 'garage/hours', folder: 'garage' },
];
