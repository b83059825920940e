// The applicant of providers/accessCases.js has a private address that must not be found.
export default () => [{ route: 'GET /geo/resolve', url: '/geo/resolve?q=private', stranger: 200 }];
