export default ({ owner }) => [
  { route: 'GET /managers', stranger: 200 },
  { route: 'GET /me/changes', stranger: 200 },
  {
    route: 'DELETE /managers/:ownerId/:userId',
    url: `/managers/${owner.user.id}/${crypto.randomUUID()}`,
    stranger: 404,
  },
  {
    route: 'POST /invitations',
    body: { kind: 'manager', subjectId: owner.user.id, phone: '0700 000 008' },
    stranger: 404,
  },
];
