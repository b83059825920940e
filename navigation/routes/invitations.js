export const invitationsRoutes = [{ name: 'Invitations', path: 'invitations', chunk: 'owner' }];
