export const deskRoutes = [
  {
    name: 'AdminDesk',
    path: 'admin/desk',
    folder: 'admin',
    tab: { role: 'admin', order: 2, icon: 'people-outline', label: 'deskTabs.desk' },
  },
  {
    name: 'AdminStatus',
    path: 'admin/status',
    folder: 'admin',
    tab: { role: 'admin', order: 3, icon: 'speedometer-outline', label: 'deskTabs.status' },
  },
  { name: 'AdminAccount', path: 'admin/accounts/:id', folder: 'admin', tour: { id: ':account' } },
  { name: 'AdminReviews', path: 'admin/reviews', folder: 'admin' },
  { name: 'AdminPlace', path: 'admin/place', folder: 'admin' },
  { name: 'AdminActs', path: 'admin/acts', folder: 'admin' },
  { name: 'NewContact', path: 'account/new-contact', folder: 'account' },
  { name: 'SignInHelp', path: 'sign-in/help', when: 'signedOut', folder: 'account' },
];
