export const providersRoutes = [
  { name: 'ProviderOnboarding', path: 'add-role', folder: 'account', tour: { as: 'garage' } },
  { name: 'MyApplications', path: 'applications', folder: 'account', tour: { as: 'garage' } },
  {
    name: 'ProviderForm',
    path: 'applications/:role',
    folder: 'account',
    tour: { as: 'garage', role: 'garage' },
  },
  {
    name: 'ProviderReviews',
    path: 'reviews/of/:providerId',
    folder: 'account',
    tour: { providerId: ':garage' },
  },
  {
    name: 'ReviewForm',
    path: 'review/:subjectType/:subjectId',
    folder: 'owner',
    tour: { subjectType: 'booking', subjectId: ':finishedBooking' },
  },
  {
    name: 'AdminQueue',
    path: 'admin',
    folder: 'admin',
    tab: { role: 'admin', order: 1, icon: 'shield-checkmark-outline', label: 'admin.tab' },
  },
  {
    name: 'AdminApplication',
    path: 'admin/applications/:id',
    folder: 'admin',
    tour: { id: ':application' },
  },
];
