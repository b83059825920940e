import { byDate } from '../../../../domain/records/odometer.js';

/** A worker's job: the ids of the services in these JSON lists, oldest first. */
export const sortServices = (pages) =>
  pages
    .flatMap((page) => JSON.parse(page))
    .sort(byDate)
    .map(({ id }) => id);
