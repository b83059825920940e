// Place names to positions. The server only offers matches: a person chooses among them.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { text } from '../../../domain/fields.js';
import { boolean, number, pageOf, string, stringOrNull } from '../../answers.js';
import { createGazetteer } from './gazetteer.js';
import { markPlacesChanged, placesVersion, storedPlaces } from './queries.js';
import { loadShippedPlaces, regionAround } from './shippedPlaces.js';

const MAX_RESULTS = 10;
const placeAnswer = z.object({
  name: string,
  kind: string,
  district: stringOrNull,
  region: stringOrNull,
  lat: number,
  lng: number,
  nearMiss: boolean,
});

const schema = {
  summary: 'Places and approved addresses that match a typed name, best first',
  querystring: z.object({ q: text(200) }),
  response: { 200: pageOf(placeAnswer) },
};

const describePlace = (place, shipped) => {
  const { name, kind, district = null, region, lat, lng, nearMiss } = place;
  return {
    name,
    kind,
    district,
    region: region ?? regionAround(place, shipped),
    lat,
    lng,
    nearMiss,
  };
};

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
    await known.update([...(await storedPlaces(app.db)), ...(await loadShippedPlaces())]);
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

  app.get('/geo/resolve', { schema }, async ({ query }) => {
    const found = (await gazetteer()).search(query.q, MAX_RESULTS);
    const shipped = await loadShippedPlaces();
    return { items: found.map((place) => describePlace(place, shipped)), nextCursor: null };
  });

  app.providers.onChange(async (tx, provider, before) => {
    if (listedAddress(provider) !== listedAddress(before)) await markPlacesChanged(tx);
  });
}

export default fp(places, { name: 'places', dependencies: ['providers'] });
