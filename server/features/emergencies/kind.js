// Emergencies as a kind of job: see ../jobs/serveJobs.js.
import { emergencyStatuses } from '../../../domain/emergencies/emergency.js';
import { emergencyAnswerFields } from './answers.js';
import { endOffer } from './offers.js';
import { deletePings, userIdOfResponder } from './queries.js';
import { undoResponderStep } from './undo.js';
import { describeEmergencies } from './views.js';

/** What a move tells the owner, unless they made it. Only news that changes what to do goes by SMS. */
const SWITCH_OF_STATUS = {
  assigned: 'updates',
  searching: 'updates',
  unassigned: 'updates',
  on_site: undefined,
  resolved: undefined,
};

function noticesOfMove({ status }, { by }) {
  const notice = { type: 'emergencyMoved', params: { context: status } };
  if (status === 'cancelled') return [{ ...notice, to: ['provider'] }];
  if (by === 'owner' || !(status in SWITCH_OF_STATUS)) return [];
  // That help is coming stays true when the responder sets out.
  const restsOn = status === 'assigned' ? ['responderId', 'endedAt'] : ['status'];
  return [{ ...notice, to: ['owner'], switch: SWITCH_OF_STATUS[status], restsOn }];
}

export const emergencyKind = (app) => ({
  type: 'emergency',
  table: 'emergencies',
  role: 'responder',
  providerColumn: 'responderId',
  driversMayAsk: true,
  statuses: emergencyStatuses,
  fields: emergencyAnswerFields,
  abandonedStatus: (job, party) => (party === 'owner' ? 'cancelled' : undefined),
  noticesOfMove,
  undo: undoResponderStep,
  personalColumns: ['lat', 'lng', 'landmark', 'placeName', 'callbackPhone'],
  reviewedAt: 'resolved',
  finishViews: describeEmergencies,
  async moved(tx, job, before) {
    if (job.offeredId) await endOffer(app, tx, job);
    if (before?.responderId && !job.responderId) {
      const userId = await userIdOfResponder(tx, before.responderId);
      await deletePings(tx, (eb) => eb.and({ requestId: job.id, userId }));
    }
  },
});
