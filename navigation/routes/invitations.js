export const invitationsRoutes = [{ name: 'Invitations', path: 'invitations', folder: 'account' }];
