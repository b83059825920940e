export const providersRoutes = [
  { name: 'ProviderOnboarding', path: 'add-role', chunk: 'owner' },
  { name: 'MyApplications', path: 'applications', chunk: 'owner' },
  { name: 'ProviderForm', path: 'applications/:role', chunk: 'owner' },
  { name: 'ProviderReviews', path: 'reviews/of/:providerId', chunk: 'owner' },
  { name: 'ReviewForm', path: 'review/:subjectType/:subjectId', chunk: 'owner' },
  {
    name: 'AdminQueue',
    path: 'admin',
    chunk: 'admin',
    tab: { role: 'admin', order: 1, icon: 'shield-checkmark-outline', label: 'admin.tab' },
  },
  { name: 'AdminApplication', path: 'admin/applications/:id', chunk: 'admin' },
];
