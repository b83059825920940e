export default () => [{ route: 'GET /me/news', url: '/me/news', stranger: 200 }];
