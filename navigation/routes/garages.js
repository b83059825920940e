export const garagesRoutes = [
  {
    name: 'GarageSearch',
    path: 'garages',
    load: () => import('../../screens/owner/GarageSearchScreen'),
    ahead: 'owner',
    service: { label: 'garages.find', hint: 'garages.findHint', icon: 'construct-outline' },
  },
  {
    name: 'GarageProfile',
    path: 'garages/:garageId',
    load: () => import('../../screens/owner/GarageProfileScreen'),
  },
  {
    name: 'GarageReviews',
    path: 'garage/reviews',
    load: () => import('../../screens/garage/GarageReviewsScreen'),
    tab: { role: 'garage', order: 3, icon: 'star-outline', label: 'reviews.title' },
  },
  {
    name: 'GarageSettings',
    path: 'garage/profile',
    load: () => import('../../screens/garage/GarageSettingsScreen'),
    tab: { role: 'garage', order: 4, icon: 'storefront-outline', label: 'providers.role.garage' },
  },
  {
    name: 'GarageHours',
    path: 'garage/hours',
    load: () => import('../../screens/garage/GarageHoursScreen'),
  },
];
