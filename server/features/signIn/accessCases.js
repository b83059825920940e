export default () => [
  { route: 'POST /auth/code', public: true },
  { route: 'POST /auth/verify', public: true },
  { route: 'POST /auth/proof', public: true },
  { route: 'POST /auth/proof/code', public: true },
  { route: 'POST /auth/fresh-start', public: true },
  { route: 'POST /auth/undo', public: true },
];
