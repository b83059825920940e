import { byDrivingTime, nextInLine } from '../../../domain/emergencies/matching.js';
import { freeCandidates, positionsOf } from './queries.js';
import { drivingSeconds } from './valhalla.js';

// Valhalla refuses the whole question if one responder is beyond its limit, 400 km by default.
const MAX_ROUTED = 20;
const MAX_ROUTED_KM = 150;

/** Who should be offered this request, best first. It may call Valhalla: hold no transaction. */
export async function rankResponders({ db, clock, config, log }, job) {
  const free = await freeCandidates(db, job, clock.now());
  if (free.length < 2) return free;
  const { ownerPosition: target } = await positionsOf(db, job);
  const line = nextInLine(free, { target, missedBy: JSON.parse(job.missedBy) });
  const routed = line.slice(0, MAX_ROUTED).filter(({ distanceKm }) => distanceKm <= MAX_ROUTED_KM);
  if (!config.valhallaUrl || routed.length < 2) return line;
  try {
    return byDrivingTime(line, await drivingSeconds(config.valhallaUrl, routed, target));
  } catch (error) {
    log.warn({ err: error }, 'no driving times, so responders are ranked by straight line');
    return line;
  }
}
