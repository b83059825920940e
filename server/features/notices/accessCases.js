import { SECRET } from '../../testing/accessWorld.js';

export default async function accessCases({ server: { app }, owner }) {
  const notice = { userId: owner.user.id, key: SECRET, type: 'sample' };
  await app.transaction((tx) => app.notices.send(tx, [notice]));
  return [
    { route: 'GET /notices', stranger: 200 },
    { route: 'POST /notices/read', body: {}, stranger: 200 },
  ];
}
