export const invitationsRoutes = [
  {
    name: 'Invitations',
    path: 'invitations',
    load: () => import('../../screens/account/InvitationsScreen'),
  },
];
