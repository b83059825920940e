import { completionFieldsFor } from '../../../domain/bookings/fields.js';
import { kindsOfFinish } from '../../../domain/bookings/finish.js';
import { completionObstacle } from '../../../domain/bookings/quotes.js';
import { kindsIfRoutine } from '../../../domain/history/guessKinds.js';
import { conflict, parseOrRefuse } from '../../../domain/refusal.js';
import { attest, joinToVehicle } from '../attestations/attest.js';
import { issueBill } from '../bills/bills.js';

/** A garage that sends an empty list has unticked the routine service, whatever its words say. */
function kindsOfWork(ticked, job, description) {
  if (ticked?.length === 0) return kindsIfRoutine({ kinds: [], description }, false);
  return ticked ? [...new Set(ticked)] : kindsOfFinish(job, description);
}

/** Holds the bill to the quotes, attests the work, and gives the job's new columns. */
export async function completeWork(app, tx, { job, provider }, body) {
  const quotes = JSON.parse(job.quotes);
  const obstacle = completionObstacle(quotes);
  if (obstacle) throw conflict(obstacle);
  const { kinds: ticked, ...facts } = parseOrRefuse(completionFieldsFor(quotes), body);

  const finished = { job: { ...job, ...facts }, provider };
  const kinds = kindsOfWork(ticked, job, facts.description);
  await attest(app, tx, finished, { ...facts, kinds });
  await issueBill(app, tx, finished, body);
  const joined = job.vehicleId && (await joinToVehicle(app, tx, finished, job.vehicleId));
  return { ...facts, ...joined };
}
