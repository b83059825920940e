import fp from 'fastify-plugin';
import { PING_KEPT_FOR } from '../../../domain/emergencies/emergency.js';
import { later, MINUTE } from '../../../domain/time.js';
import { serveJobs } from '../jobs/serveJobs.js';
import { createDuty } from './duty.js';
import { emergencyKind } from './kind.js';
import { createOffers } from './offers.js';
import { deletePings, dueEmergencies, pingsOfUser, signedOutResponders } from './queries.js';
import { createRequests } from './requests.js';
import { addRoutes } from './routes.js';

async function emergencies(app) {
  // Unlike in other jobs, whoever only drives a vehicle may name it too.
  const jobs = serveJobs(app, emergencyKind(app));
  const offers = createOffers(app, jobs);
  const requests = createRequests(app, jobs, offers);
  const duty = createDuty(app, jobs);
  app.decorate('duty', duty);
  addRoutes(app, { jobs, requests, offers, duty });

  // Unlike other jobs, a request cannot wait while its responder's profile is checked again.
  app.providers.onChange(async (tx, provider) => {
    if (provider.role !== 'responder' || provider.verification === 'approved') return;
    await duty.standDown(tx, provider, 'provider_gone');
  });

  app.timedWork.addForRows('signed-out responders', {
    due: () => signedOutResponders(app.db),
    handle: duty.endSignedOut,
  });

  // Side by side, so that a slow Valhalla delays each search once.
  app.timedWork.add('emergency offers', async (now) => {
    await Promise.all((await dueEmergencies(app.db, now)).map(({ id }) => offers.advance(id)));
  });

  const clearPings = (now) =>
    deletePings(app.db, (eb) => eb('at', '<=', later(now, -PING_KEPT_FOR)));
  app.timedWork.add('clearing pings', clearPings, { everyMs: MINUTE });
  app.accountData.register('locationPings', {
    collect: pingsOfUser,
    erase: (tx, userId) => deletePings(tx, (eb) => eb('userId', '=', userId)),
  });
}

export default fp(emergencies, { name: 'emergencies', dependencies: ['providers', 'reviews'] });
