import { storePlaces } from './queries.js';
import { readPlacesCsv } from './readPlacesCsv.js';

/** Adds a CSV file's good rows; a second run adds nothing twice. Gives `{ added, known, problems }`. */
export async function importPlaces(app, bytes) {
  const { places, problems } = readPlacesCsv(bytes);
  const added = await app.transaction((tx) => storePlaces(tx, places));
  return { added, known: places.length - added, problems };
}
