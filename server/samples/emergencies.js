// For tests. Positions are given as kilometres north of the owner, who is in Sinza.
import { EARTH_RADIUS_KM, toDegrees } from '../../domain/geo.js';
import { addProvider, SINZA } from './providers.js';

export const kmNorth = (km) => ({ ...SINZA, lat: SINZA.lat + toDegrees(km / EARTH_RADIUS_KM) });

/** An account with an approved `profile`, on duty unless `km` is left out. */
export async function addResponder(server, km, businessName = 'Sample Rescue') {
  const account = await server.signUp();
  const profile = await addProvider(server.app, account, 'responder', { businessName });
  const goOnDuty = (at = km) =>
    account.must('PATCH', '/responder', { onDuty: true, ...kmNorth(at) });
  if (km !== undefined) await goOnDuty();
  const offer = async () => (await account.must('GET', '/responder')).offer;
  return Object.assign(account, { profile, goOnDuty, offer });
}

/** A request by a new owner, with a way for anyone to `move`, `decline`, `ping` or `read` it. */
export async function askForHelp(server, body = SINZA) {
  const owner = await server.signUp();
  const created = await owner.create('/emergencies', body);
  const url = `/emergencies/${created.id}`;
  return {
    ...created,
    owner,
    url,
    read: (account = owner) => account.must('GET', url),
    move: (account, status) => account.patch(url, { status }),
    decline: (account) => account.post(`${url}/decline`),
    ping: (account, km) => account.post(`${url}/pings`, kmNorth(km)),
  };
}
