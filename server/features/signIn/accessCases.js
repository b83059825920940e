export default () => [
  { route: 'POST /auth/code', public: true },
  { route: 'POST /auth/verify', public: true },
];
