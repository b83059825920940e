// A garage's customers. Who they are follows from its jobs: nobody is typed in twice.
import { isJobCard } from './bookings/jobCards.js';
import { searchTextOf, searchWords } from './searchWords.js';

/** A vehicle is due back from this many days before its next service, until this many after. */
export const DUE_BACK_DAYS = { before: 14, after: 90 };
export const OFFER_LIFE_DAYS = 30;

const TAKEN_ON = ['accepted', 'in_progress', 'awaiting_parts', 'completed'];

/**
 * What tells a job's customer from the garage's others, or null for none. An account and a number are
 * never matched, since that would tell the garage whose the number is. A name alone is too common.
 */
export function customerKeyOf(job) {
  if (!isJobCard(job)) {
    return TAKEN_ON.includes(job.status) && !job.customerErased ? `account ${job.ownerId}` : null;
  }
  if (job.customerPhone) return `phone ${job.customerPhone}`;
  return job.customerName ? `name ${job.plate} ${searchTextOf(job.customerName)}` : null;
}

/** A number is found as 0754… and as +255754…. */
export const customerSearchText = ({ name, phone, plates }) =>
  searchTextOf(name, phone, phone?.replace('+255', '0'), ...plates);

/** Whether each typed word is somewhere in the name, number or plates. The server asks the same. */
export function matchesCustomer(customer, typed) {
  const text = customerSearchText(customer);
  return customerSearchWords(typed).every((word) => text.includes(word));
}

/** A number or plate typed with spaces is one word. */
export function customerSearchWords(typed) {
  const words = searchWords(typed).slice(0, 6);
  const isCode = /^(?:[a-z]{1,2} ?)?\d[\d ]*[a-z]{0,3}$/.test(words.join(' '));
  return isCode ? [words.join('')] : words;
}
