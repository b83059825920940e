// Place names to positions. For a landmark in someone's own words, outside any transaction:
//
//   const place = await app.places.findLandmark('near the Shell at Sinza'); // { name, lat, lng } or null
import fp from 'fastify-plugin';
import { z } from 'zod';
import { text } from '../../../domain/fields.js';
import { number, pageOf, string, stringOrNull } from '../../answers.js';
import { createGazetteer } from './gazetteer.js';
import { markPlacesChanged, placesVersion, storedPlaces } from './queries.js';
import { loadTowns } from './towns.js';

const MAX_RESULTS = 10;
const placeAnswer = z.object({
  name: string,
  kind: string,
  district: stringOrNull,
  region: stringOrNull,
  lat: number,
  lng: number,
});

const schema = {
  summary: 'Places and approved addresses that match a typed name, best first',
  querystring: z.object({ q: text(200) }),
  response: { 200: pageOf(placeAnswer) },
};

const describePlace = ({ name, kind, district = null, region = null, lat, lng }) => ({
  name,
  kind,
  district,
  region,
  lat,
  lng,
});

const listedAddress = (provider) =>
  provider?.verification === 'approved'
    ? [provider.address, provider.lat, provider.lng].join()
    : '';

async function places(app) {
  const known = createGazetteer();
  let knownVersion;
  let updates = Promise.resolve();

  async function update(version) {
    if (version === knownVersion) return;
    await known.update([...(await storedPlaces(app.db)), ...(await loadTowns())]);
    knownVersion = version;
  }

  async function gazetteer() {
    const version = await placesVersion(app.db);
    // One at a time, and a failed one is tried again by the next search.
    const updated = updates.then(() => update(version));
    updates = updated.catch(() => {});
    await updated;
    return known;
  }

  app.decorate('places', {
    async findLandmark(description) {
      const place = (await gazetteer()).findIn(description);
      return place && describePlace(place);
    },
  });

  app.get('/geo/resolve', { schema }, async ({ query }) => ({
    items: (await gazetteer()).search(query.q, MAX_RESULTS).map(describePlace),
    nextCursor: null,
  }));

  app.providers.onChange(async (tx, provider, before) => {
    if (listedAddress(provider) !== listedAddress(before)) await markPlacesChanged(tx);
  });
}

export default fp(places, { name: 'places', dependencies: ['providers'] });
