import fp from 'fastify-plugin';
import { z } from 'zod';
import { driverProfileFields } from '../../../domain/drivers/profile.js';
import { id } from '../../../domain/fields.js';
import { numberOrNull, pageOf, stringOrNull, strings } from '../../answers.js';
import { providerAnswer } from '../providers/answers.js';
import { nearbyQuery } from '../providers/nearest.js';
import { lockApprovedProvider } from '../providers/queries.js';
import { licenceDeadlines } from './licenceNotices.js';
import * as queries from './queries.js';

const driverAnswer = providerAnswer.extend({
  licenceClasses: strings,
  area: stringOrNull,
  languages: strings,
  experienceYears: numberOrNull,
  dailyRateTzs: numberOrNull,
});

const params = z.object({ id });
const hasBothOrNeither = ({ lat, lng }) => (lat === undefined) === (lng === undefined);
const schemas = {
  list: {
    summary: 'Drivers for hire, nearest first if a position is given',
    querystring: nearbyQuery
      .partial({ lat: true, lng: true })
      .refine(hasBothOrNeither, 'not_valid'),
    response: { 200: pageOf(driverAnswer) },
  },
  profile: {
    summary: 'A driver for hire, or my own profile',
    params,
    response: { 200: driverAnswer },
  },
  publish: {
    summary: 'Publish or change my driver profile',
    params,
    body: driverProfileFields,
    response: { 200: driverAnswer },
  },
};

async function drivers(app) {
  const { db } = app;

  async function publish(tx, { userId, params: { id: driverId }, body }) {
    await lockApprovedProvider(tx, userId, driverId, 'driver');
    await queries.updateDriver(tx, driverId, { ...body, languages: body.languages.join(' ') });
    app.events.publish(tx, [userId], 'driver.updated', { id: driverId });
    return queries.describeDriver(await queries.findOwnDriver(tx, userId));
  }

  app.get('/drivers', { schema: schemas.list }, ({ query }) =>
    queries.listDrivers(db, query, app.clock.now()),
  );
  app.get('/drivers/:id', { schema: schemas.profile }, async (request) => {
    const own = await queries.findOwnDriver(db, request.userId);
    const isOwn = own?.id === request.params.id;
    const row = isOwn
      ? own
      : await queries.findListedDriver(db, request.params.id, app.clock.now());
    return queries.describeDriver(row);
  });
  app.patch('/drivers/:id', { schema: schemas.publish }, (request) =>
    app.transaction((tx) => publish(tx, request)),
  );

  app.providers.onChange(async (tx, provider, before) => {
    if (provider.role !== 'driver') return;
    if (!before) await tx.insertInto('drivers').values({ driverId: provider.id }).execute();
    await queries.updateDriver(tx, provider.id, { noticeAt: app.clock.now() });
  });
  app.deadlines.addSource(licenceDeadlines);
  app.accountData.register('driver', {
    async collect(source, userId) {
      const own = await queries.findOwnDriver(source, userId);
      return own ? queries.describeDriver(own) : null;
    },
    async erase(tx, userId) {
      const own = await queries.findOwnDriver(tx, userId);
      if (own) await queries.eraseDriver(tx, own.id);
    },
  });
}

export default fp(drivers, { name: 'drivers', dependencies: ['providers', 'reminders'] });
