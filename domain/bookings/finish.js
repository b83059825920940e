import { guessKinds, kindsBooked } from '../history/guessKinds.js';
import { WORK_KINDS } from '../workKinds.js';
import { isJobCard } from './jobCards.js';

/** The kinds that a finished job seems to be. A job card's own words are a complaint, not work done. */
export function kindsOfFinish(job, description) {
  const isService = !isJobCard(job) || WORK_KINDS.includes(job.serviceName);
  const booked = isService ? kindsBooked(job.serviceName) : [];
  return [...new Set([...booked, ...guessKinds(description)])];
}
