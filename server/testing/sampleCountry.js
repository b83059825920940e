// Many garages at once, for the search's tests and benchmark: most in the cities, the rest anywhere.
import { randomUUID } from 'node:crypto';
import { DEFAULT_SCHEDULE } from '../../domain/garages/hours.js';
import { distanceKm } from '../../domain/geo.js';
import { WORK_KINDS } from '../../domain/workKinds.js';
import { inChunks } from '../database/portable.js';
import { indexWords } from '../database/wordSearch.js';
import { scheduleColumns } from '../features/garages/schedule.js';
import { summaryColumns } from '../features/garages/services.js';
import { positionColumns } from '../features/providers/nearest.js';

export const CITY_CENTRE = { lat: -6.8161, lng: 39.2804 };
export const REMOTE_VILLAGE = { lat: -7.9, lng: 33.2 };
const CITIES = [CITY_CENTRE, CITY_CENTRE, { lat: -3.37, lng: 36.69 }, { lat: -2.52, lng: 32.9 }];

/** Numbers from 0 to 1, the same on every run. */
export function seededRandom(seed = 1) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function positionOf(index, random) {
  if (index % 10 === 0) return { lat: -1 - random() * 10, lng: 30 + random() * 10 };
  const { lat, lng } = CITIES[index % CITIES.length];
  return { lat: lat + (random() - 0.5) * 0.3, lng: lng + (random() - 0.5) * 0.3 };
}

/** Gives `{ id, lat, lng, services }` of each. */
export async function addSampleCountry(app, count) {
  const random = seededRandom();
  const createdAt = app.clock.now();
  const garages = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    ...positionOf(index, random),
    services: WORK_KINDS.filter((kind) => kind === 'service' || random() < 0.25).map((name) => ({
      name,
      priceFromTzs: 50000,
    })),
  }));
  const rowsOf = {
    users: ({ id }) => ({ id, createdAt }),
    providers: (garage) => ({
      id: garage.id,
      userId: garage.id,
      role: 'garage',
      businessName: 'Sample garage',
      address: 'Sample street, Sample town',
      phone: '+255700000001',
      searchText: 'sample garage',
      ...positionColumns(garage),
      verification: 'approved',
      appliedAt: createdAt,
      createdAt,
    }),
    garages: ({ id, services }) => ({
      garageId: id,
      ...scheduleColumns(DEFAULT_SCHEDULE),
      ...summaryColumns(services),
    }),
    garageServices: ({ id, services }) =>
      services.map((service) => ({
        ...service,
        id: randomUUID(),
        garageId: id,
        nameKey: service.name,
      })),
  };
  await app.transaction(async (tx) => {
    for (const [table, rowOf] of Object.entries(rowsOf)) {
      for (const rows of inChunks(garages.flatMap(rowOf)))
        await tx.insertInto(table).values(rows).execute();
    }
    await indexWords(tx, 'garages', garages.map(rowsOf.providers));
  });
  return garages;
}

/** The ids by distance, found by measuring to every one. */
export const byBruteForce = (garages, from) =>
  garages
    .map((garage) => ({ id: garage.id, km: distanceKm(from, garage) }))
    .sort((a, b) => a.km - b.km)
    .map(({ id }) => id);
