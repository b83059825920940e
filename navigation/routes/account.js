import SignInScreen from '../../screens/account/SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', path: 'sign-in', when: 'signedOut', component: SignInScreen },
  {
    name: 'SignInCode',
    path: 'sign-in/code',
    when: 'signedOut',
    load: () => import('../../screens/account/SignInCodeScreen'),
  },
  {
    name: 'Welcome',
    path: 'welcome',
    when: 'unnamed',
    load: () => import('../../screens/account/NameScreen'),
  },
  {
    name: 'Account',
    path: 'account',
    load: () => import('../../screens/account/AccountScreen'),
    tab: { role: '*', icon: 'person-circle-outline', label: 'common.account' },
  },
  {
    name: 'EditName',
    path: 'account/name',
    load: () => import('../../screens/account/NameScreen'),
  },
  {
    name: 'Contact',
    path: 'account/contact/:kind',
    load: () => import('../../screens/account/ContactScreen'),
  },
  {
    name: 'Settings',
    path: 'settings',
    load: () => import('../../screens/account/SettingsScreen'),
    ahead: 'owner',
  },
  {
    name: 'DeleteAccount',
    path: 'settings/delete',
    load: () => import('../../screens/account/DeleteAccountScreen'),
  },
  { name: 'Credits', path: 'credits', load: () => import('../../screens/account/CreditsScreen') },
  { overlay: () => require('../../components/account/settings/LanguageKeeper') },
];
