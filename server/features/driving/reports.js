// What a driver sends is told to the owner and the managers, and a paper's answer to the driver.
import { othersWithAccess } from '../records/access.js';
import { findRows, loadVehicleEntry } from '../records/queries.js';
import { recordIn } from '../records/rows.js';
import { loadUser } from '../sessions/users.js';

const ASKING = { faults: 'faultReported', 'offered-papers': 'paperOffered' };

export const isReport = ({ resource }) => resource in ASKING;

export async function tellOfReport({ app, tx }, ownerId, { id, resource, vehicleId }) {
  const [row] = await findRows(tx, [id]);
  if (!row) return;
  const others = await othersWithAccess(tx, [vehicleId], app.clock.now()).execute();
  const managers = others.filter(({ role }) => role === 'manager').map(({ userId }) => userId);
  const keepers = [ownerId, ...managers];
  const key = `${resource}:${id}`;
  const report = recordIn(row);
  if (!report) return app.notices.retract(tx, keepers, key);

  const { createdBy: driverId, createdAt, updatedAt, status } = report;
  const isFromDriver = others.some(({ userId }) => userId === driverId);
  if (!isFromDriver || keepers.includes(driverId)) return;
  const { plate } = await loadVehicleEntry(tx, vehicleId);
  const link = `${resource}/${id}`;
  if (status === 'accepted' || status === 'declined') {
    const answer = { type: 'paperAnswered', params: { plate, context: status }, link };
    await app.notices.send(tx, [{ ...answer, userId: driverId, key: `${key}:${status}` }]);
  } else if (createdAt === updatedAt) {
    const params = { plate, name: (await loadUser(tx, driverId)).displayName };
    const notice = { type: ASKING[resource], params, key, link, fromUserId: driverId };
    const notices = keepers.map((userId) => ({ ...notice, userId, switch: 'updates' }));
    await app.notices.send(tx, notices);
  }
}
