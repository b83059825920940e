// The nearest approved providers of a role, exactly and in pages:
//
//   const { items, nextCursor } = await nearestProviders(app.db, 'yard', request.query, {
//     refine: (query) => query.where(…).select(…), // optional joins, conditions and columns
//   });
//
// `nearbyQuery` is the schema of that query. Items are rows for `publicProvider`, with `distanceKm`.
import { sql } from 'kysely';
import { z } from 'zod';
import { latitude, longitude, text, wholeNumber } from '../../../domain/fields.js';
import * as geo from '../../../domain/geo.js';
import { decodeCursor, encodeCursor, pageQuery } from '../../database/paging.js';
import { PUBLIC_COLUMNS } from './views.js';

export const nearbyQuery = pageQuery.extend({
  lat: latitude,
  lng: longitude,
  limit: wholeNumber(1, 100).default(20),
});

// The index runs by band of latitude, then by longitude, so a box is a few short runs of it.
const BANDS_PER_DEGREE = 16;
const bandOf = (lat) => Math.floor(lat * BANDS_PER_DEGREE);

const FIRST_RADIUS_KM = 2;
const LARGEST_BOX_KM = 700;
const GROWTH = 3;
const MAX_REMEMBERED = 20_000;

export const positionColumns = ({ lat, lng }) => ({
  lat,
  lng,
  band: bandOf(lat),
  ...geo.unitVector({ lat, lng }),
});

/** The bands and longitudes that hold a circle; null if it is huge or meets a pole or the date line. */
function boxAround({ lat, lng }, radiusKm) {
  const angle = (radiusKm * 1.0001) / geo.EARTH_RADIUS_KM;
  const height = geo.toDegrees(angle);
  if (radiusKm > LARGEST_BOX_KM || Math.abs(lat) + height >= 90) return null;
  const width = geo.toDegrees(Math.asin(Math.sin(angle) / Math.cos(geo.toRadians(lat))));
  if (Math.abs(lng) + width >= 180) return null;
  const first = bandOf(lat - height);
  const bands = Array.from({ length: bandOf(lat + height) - first + 1 }, (_, step) => first + step);
  return { bands, west: lng - width, east: lng + width };
}

// The radius that last filled a page in each square kilometre. It only saves widening steps.
const radiiThatSufficed = new Map();

function remember(area, radiusKm) {
  if (radiiThatSufficed.size >= MAX_REMEMBERED) radiiThatSufficed.clear();
  radiiThatSufficed.set(area, radiusKm);
}

const listed = (role) => sql`providers.role = ${role} and providers.verification = 'approved'`;
// Hidden in a `case`, the role cannot draw the planner to its own, much longer index.
const listedAmong = (role, ids) =>
  sql`providers.id in (${sql.join(ids)}) and case when ${listed(role)} then true else false end`;

const position = z.tuple([z.number().min(0).max(5), text(64)]);
const kmOf = (squaredChord) => geo.kmOfChord(Math.sqrt(squaredChord));

/**
 * `filterName` tells apart filters that leave very different numbers of providers. `among` are the
 * ids of the only ones that can match, when they are few.
 */
export async function nearestProviders(db, role, page, { refine, filterName = '', among } = {}) {
  if (among?.length === 0) return { items: [], nextCursor: null };
  const { lat, lng, limit, cursor } = page;
  const { x, y, z } = geo.unitVector(page);
  const gap = sql`((providers.x - ${x}) * (providers.x - ${x}) + (providers.y - ${y}) * (providers.y - ${y}) + (providers.z - ${z}) * (providers.z - ${z}))`;
  let query = db
    .selectFrom('providers')
    .select(sql`${SELECTED}, ${gap}`.as('gap'))
    .where(among ? listedAmong(role, among) : listed(role))
    .orderBy(sql`gap, providers.id`)
    .limit(limit + 1);
  if (refine) query = refine(query);

  const area = `${role} ${filterName} ${limit} ${Math.round(lat * 100)} ${Math.round(lng * 100)}`;
  let radiusKm = radiiThatSufficed.get(area) ?? FIRST_RADIUS_KM;
  if (cursor) {
    const [lastGap, lastId] = decodeCursor(cursor, position);
    query = query.where(sql`(${gap}, providers.id) > (${lastGap}, ${lastId})`);
    radiusKm = kmOf(lastGap) * 1.5 + FIRST_RADIUS_KM;
  }

  const rows = await (among ? query.execute() : widenUntilFull(query, { page, gap, radiusKm }));
  const last = rows.length > limit && rows[limit - 1];
  if (!cursor) remember(area, last ? kmOf(rows[limit].gap) * 1.1 + 0.2 : Infinity);
  for (const row of rows) row.distanceKm = Math.round(kmOf(row.gap) * 1000) / 1000;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? encodeCursor([last.gap, last.id]) : null,
  };
}

const SELECTED = sql.raw(PUBLIC_COLUMNS.map((name) => `"${name.replace('.', '"."')}"`).join(', '));

/** A full page from inside a circle is the true nearest, since all that is nearer is inside too. */
async function widenUntilFull(query, { page, gap, radiusKm }) {
  for (let radius = radiusKm; ; radius *= GROWTH) {
    const box = boxAround(page, radius);
    if (!box) return query.execute();
    const bands = sql.join(box.bands);
    const inCircle = sql`providers.band in (${bands}) and providers.lng between ${box.west} and ${box.east} and ${gap} <= ${geo.chordOfKm(radius) ** 2}`;
    const rows = await query.where(inCircle).execute();
    if (rows.length > page.limit) return rows;
  }
}
