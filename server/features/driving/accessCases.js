export default () => [{ route: 'GET /me/owners', stranger: 200 }];
