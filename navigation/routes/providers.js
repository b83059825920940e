export const providersRoutes = [
  {
    name: 'ProviderOnboarding',
    path: 'add-role',
    load: () => import('../../screens/account/ProviderOnboardingScreen'),
  },
  {
    name: 'MyApplications',
    path: 'applications',
    load: () => import('../../screens/account/MyApplicationsScreen'),
  },
  {
    name: 'ProviderForm',
    path: 'applications/:role',
    load: () => import('../../screens/account/ProviderFormScreen'),
  },
  {
    name: 'ProviderReviews',
    path: 'reviews/of/:providerId',
    load: () => import('../../screens/account/ProviderReviewsScreen'),
  },
  {
    name: 'ReviewForm',
    path: 'review/:subjectType/:subjectId',
    load: () => import('../../screens/owner/ReviewFormScreen'),
  },
  {
    name: 'AdminQueue',
    path: 'admin',
    load: () => import('../../screens/admin/AdminQueueScreen'),
    tab: { role: 'admin', order: 1, icon: 'shield-checkmark-outline', label: 'admin.tab' },
  },
  {
    name: 'AdminApplication',
    path: 'admin/applications/:id',
    load: () => import('../../screens/admin/AdminApplicationScreen'),
  },
];
