// Hires as a kind of job: see ../jobs/serveJobs.js.
import { AGREED, hireStatuses, isPayable } from '../../../domain/drivers/hire.js';
import { boolean, number, string, stringOrNull } from '../../answers.js';
import { otherParty } from '../jobs/notices.js';
import { updateGrantAndDeadline } from './grantAndDeadline.js';
import { assertDriverFree } from './requests.js';

const mayCall = ({ status }) => AGREED.includes(status);

const describeHire = ({ contactPhone, dueAt, ...hire }) => ({
  ...hire,
  sharePapers: Boolean(hire.sharePapers),
  owner: { ...hire.owner, ...(mayCall(hire) && contactPhone && { phone: contactPhone }) },
});

function abandonedStatus({ status }, party) {
  // The driver has worked, and can still record the payment.
  if (status === 'active' && party === 'owner') return 'completed';
  return status === 'requested' && party === 'provider' ? 'declined' : 'cancelled';
}

function noticesOfMove({ status, plate, start }, { by }) {
  const context = by === 'system' && status !== 'completed' ? 'lapsed' : status;
  const to = by === 'system' ? ['owner', 'provider'] : [otherParty(by)];
  return [{ to, type: 'hire', params: { context, plate, start } }];
}

export const hireKind = (app) => ({
  type: 'hire',
  table: 'hires',
  role: 'driver',
  providerColumn: 'driverId',
  managersAct: true,
  statuses: hireStatuses,
  fields: {
    start: string,
    end: string,
    pickup: stringOrNull,
    sharePapers: boolean,
    dailyRateTzs: number,
    priceTzs: number,
  },
  abandonedStatus,
  noticesOfMove,
  openOrder: 'start',
  personalColumns: ['pickup', 'contactPhone'],
  reviewedAt: 'completed',
  bill: (hire) => ({ amountTzs: hire.priceTzs, payable: isPayable(hire) }),
  mayCall,
  finishViews: (db, views) => views.map(describeHire),
  async undo(tx, { job, restored, provider }) {
    if (job.endedAt && AGREED.includes(restored.status)) await assertDriverFree(tx, provider, job);
  },
  moved: (tx, hire) => updateGrantAndDeadline(app, tx, hire),
});
