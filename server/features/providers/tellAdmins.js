import { waitsForAdmin } from './pendingChange.js';
import { adminIds } from './queries.js';

/** Each admin has a notice of an application for as long as it waits. */
export async function tellAdmins(app, tx, provider, before) {
  if (waitsForAdmin(provider) === waitsForAdmin(before)) return;
  const key = `application:${provider.id}`;
  const admins = (await adminIds(tx)).filter((adminId) => adminId !== provider.userId);
  if (!waitsForAdmin(provider)) return app.notices.retract(tx, admins, key);
  const notice = {
    key,
    type: 'providerApplied',
    params: { roleKey: `providers.role.${provider.role}` },
    link: `admin/applications/${provider.id}`,
  };
  return app.notices.send(
    tx,
    admins.map((userId) => ({ ...notice, userId })),
  );
}
