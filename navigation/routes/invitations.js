export const invitationsRoutes = [
  { name: 'Invitations', path: 'invitations', folder: 'account' },
  { name: 'Invitation', path: 'invitations/:id', folder: 'account', tour: { id: 'closed' } },
  { name: 'Managers', path: 'managers', folder: 'owner', tour: { as: 'fleet' } },
  { name: 'RecentChanges', path: 'changes', folder: 'owner', tour: { as: 'fleet' } },
];
