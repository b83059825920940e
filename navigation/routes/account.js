export const accountRoutes = [
  {
    name: 'SignIn',
    path: 'sign-in',
    when: 'signedOut',
    bundled: () => require('../../screens/account/SignInScreen'),
  },
  {
    name: 'SignInCode',
    path: 'sign-in/code',
    when: 'signedOut',
    folder: 'account',
    tour: { email: 'owner@example.com' },
  },
  { name: 'Welcome', path: 'welcome', when: 'unnamed', folder: 'account', file: 'NameScreen' },
  {
    name: 'Account',
    path: 'account',
    folder: 'account',
    tab: { role: '*', icon: 'person-circle-outline', label: 'common.account' },
  },
  { name: 'EditName', path: 'account/name', folder: 'account', file: 'NameScreen' },
  { name: 'Contact', path: 'account/contact/:kind', folder: 'account', tour: { kind: 'phone' } },
  { name: 'Settings', path: 'settings', folder: 'account', ahead: 'owner' },
  { name: 'DeleteAccount', path: 'settings/delete', folder: 'account' },
  { name: 'Credits', path: 'credits', folder: 'account' },
  { overlay: true, bundled: () => require('../../components/account/settings/LanguageKeeper') },
];
