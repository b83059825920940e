export default async ({ server }) => {
  // Of its own, since the bad-input test does suspend it.
  const account = `/admin/accounts/${(await server.signUp()).user.id}`;
  const reason = 'Sample reason';
  const phone = '+255754000111';
  const act = (path, body) => ({
    route: `POST /admin/accounts/:id/${path}`,
    url: `${account}/${path}`,
    body: { reason, ...body },
    stranger: 403,
  });
  return [
    { route: 'GET /ready', public: true },
    { route: 'GET /support', public: true },
    { route: 'GET /me/new-contact', stranger: 200 },
    { route: 'DELETE /me/new-contact', stranger: 409 },
    { route: 'GET /admin/accounts', url: '/admin/accounts?phone=0754000111', stranger: 403 },
    { route: 'GET /admin/accounts/:id', url: account, stranger: 403 },
    act('new-contact', { phone }),
    act('new-contact/cancel'),
    act('suspend'),
    act('reinstate'),
    { route: 'GET /admin/acts', stranger: 403 },
    { route: 'GET /admin/status', stranger: 403 },
    { route: 'POST /admin/test-message', body: { phone }, stranger: 403 },
    { route: 'POST /admin/places', body: { name: 'Sample', lat: -6.8, lng: 39.2 }, stranger: 403 },
  ];
};
