export default () => [
  { route: 'POST /auth/refresh', public: true },
  { route: 'POST /auth/sign-out', public: true },
  { route: 'POST /auth/sign-out-everywhere', endsSignIn: true, stranger: 204 },
];
