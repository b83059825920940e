// The places that every server knows. neighbourhoods.csv is our own list, model-written.
import { readFile } from 'node:fs/promises';
import { distanceKm } from '../../../domain/geo.js';
import { readPlacesCsv } from './readPlacesCsv.js';
import { readTowns } from './towns.js';

const SAME_REGION_KM = 20;

export const readNeighbourhoods = async () =>
  readPlacesCsv(await readFile(new URL('neighbourhoods.csv', import.meta.url)));

const readAll = async () => [...(await readNeighbourhoods()).places, ...(await readTowns())];

let shipped;

/** Read at the first look-up, so that no start waits for them. */
export const loadShippedPlaces = () => (shipped ??= readAll());

/** For a place that names no region, such as an address: that of the nearest one, or null. */
export function regionAround(position, places) {
  let nearest = { km: SAME_REGION_KM, region: null };
  for (const place of places) {
    const km = distanceKm(position, place);
    if (km < nearest.km) nearest = { km, region: place.region };
  }
  return nearest.region;
}
