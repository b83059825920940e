import { addRole } from '../features/sessions/users.js';

export async function signUpAdmin(server, fields) {
  const admin = await server.signUp({ displayName: 'Sample admin', ...fields });
  await addRole(server.app.db, admin.user.id, 'admin');
  return admin;
}
