import SignInScreen from '../../screens/account/SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', path: 'sign-in', when: 'signedOut', component: SignInScreen },
  { name: 'SignInCode', path: 'sign-in/code', when: 'signedOut', chunk: 'owner' },
  { name: 'Welcome', path: 'welcome', when: 'unnamed', chunk: 'owner' },
  {
    name: 'Account',
    path: 'account',
    chunk: 'owner',
    tab: { role: '*', icon: 'person-circle-outline', label: 'common.account' },
  },
  { name: 'EditName', path: 'account/name', chunk: 'owner' },
  { name: 'Contact', path: 'account/contact/:kind', chunk: 'owner' },
  { name: 'Settings', path: 'settings', chunk: 'owner', ahead: 'owner' },
  { name: 'DeleteAccount', path: 'settings/delete', chunk: 'owner' },
  { name: 'Credits', path: 'credits', chunk: 'owner' },
  { overlay: () => require('../../components/account/settings/LanguageKeeper') },
];
