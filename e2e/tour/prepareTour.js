import assert from 'node:assert/strict';
import { usualStay, windowOf } from '../../domain/parking/window.js';
import { firstFreeSlot, moveBooking } from '../../server/samples/bookings.js';
import { offersTo, tokenOf } from '../../server/samples/claims.js';
import { orderOf } from '../../server/samples/parts.js';
import { SINZA } from '../../server/samples/providers.js';

const TOUR_PHONE = '+255700000900';

const itemsOf = async (account, url) => (await account.must('GET', url)).items;

async function demoAccount(server, name) {
  const users = server.app.db.selectFrom('users').select(['id', 'email']);
  const user = await users.where('email', '=', `${name}@example.com`).executeTakeFirstOrThrow();
  return server.signIn({ user });
}

async function findRecords(as) {
  const owner = await as('owner');
  const profileOf = async (role) => (await itemsOf(await as(role), '/providers'))[0];
  const vehicle = (await itemsOf(owner, '/vehicles')).find(({ plate }) => plate === 'T123ABC');
  const documents = await itemsOf(owner, `/documents?vehicleId=${vehicle.id}`);
  const services = await itemsOf(owner, `/service-records?vehicleId=${vehicle.id}`);
  const bookings = await itemsOf(owner, '/bookings');
  const supplier = await profileOf('supplier');
  const parts = await itemsOf(owner, `/parts?supplierId=${supplier.id}`);
  const turns = await itemsOf(await as('driver'), '/assignments');
  const assignment = turns.find(({ fileUrl }) => fileUrl);
  return {
    vehicle,
    assignment,
    drivenVehicle: { id: assignment.vehicleId },
    document: documents.find(({ type }) => type === 'inspection'),
    serviceRecord: services.find(({ bookingId }) => bookingId),
    walkIn: (await itemsOf(await as('garage'), '/job-cards?state=open'))[0],
    startedBooking: bookings.find(({ status }) => status === 'in_progress'),
    finishedBooking: bookings.find(({ status }) => status === 'completed'),
    hire: (await itemsOf(owner, '/hires')).find(({ status }) => status === 'requested'),
    part: parts.find(({ category }) => category === 'oils'),
    garage: await profileOf('garage'),
    driver: await profileOf('driver'),
    yard: await profileOf('yard'),
    account: owner.user,
    application: await profileOf('applicant'),
  };
}

async function addSoldVehicle(owner) {
  const { id } = await owner.create('/vehicles', { plate: 'T404OLD', make: 'Nissan' });
  return owner.create(`/vehicles/${id}/sale`, {});
}

/** What the demo leaves for its owner to try. */
async function addRecords({ app }, owner, { vehicle, garage, yard, part, assignment }) {
  const vehicleId = vehicle.id;
  const slotStart = await firstFreeSlot(app, owner, garage.id, 3);
  const booking = { garageId: garage.id, vehicleId, serviceName: 'service', slotStart };
  const stay = windowOf(usualStay(app.clock.now()));
  return {
    newBooking: await owner.create('/bookings', booking),
    reservation: await owner.create('/reservations', { yardId: yard.id, vehicleId, ...stay }),
    order: await owner.create('/orders', orderOf([part, 1])),
    fault: await owner.create('/faults', {
      vehicleId,
      date: assignment.since,
      description: 'Sample fault',
    }),
    offeredPaper: await owner.create('/offered-papers', { vehicleId, fileUrl: assignment.fileUrl }),
    emergency: await owner.create('/emergencies', SINZA),
    soldVehicle: await addSoldVehicle(owner),
  };
}

/** A finished walk-in of the owner's vehicle, under the owner's number. */
async function addWalkIn({ app }, as, { vehicle: { plate } }) {
  const [owner, operator] = [await as('owner'), await as('garage')];
  const customer = { customerName: 'Sample customer', customerPhone: TOUR_PHONE };
  const user = app.db.updateTable('users').where('id', '=', owner.user.id);
  await user.set({ phone: TOUR_PHONE }).execute();
  const card = await operator.create('/job-cards', { plate, description: 'Sample', ...customer });
  await operator.must('PATCH', `/job-cards/${card.id}`, { status: 'in_progress' });
  const job = await moveBooking(operator, card, 'completed');
  const [offer] = await offersTo(app, owner);
  return {
    customer: (await itemsOf(operator, '/customers'))[0],
    jobLink: { id: tokenOf(job) },
    recordOffer: { id: offer.split('/').at(-1) },
  };
}

/** Readies a test server that has the demo's data for the tour's stops. */
export async function prepareTour(server) {
  const as = (name) => demoAccount(server, name);
  const found = await findRecords(as);
  const records = { ...found, ...(await addRecords(server, await as('owner'), found)) };
  Object.assign(records, await addWalkIn(server, as, found));
  return {
    /** A new sign-in for a stop's `visitor`, or null for someone signed out. */
    async accountOf(visitor) {
      if (visitor === 'signedOut') return null;
      return visitor === 'unnamed' ? server.signUp({ displayName: null }) : as(visitor);
    },
    pathOf: ({ screen, path }) =>
      path.replace(/:(\w+)/g, (_, name) => {
        assert(
          records[name],
          `The tour has no record "${name}": see \`tour\` in ${screen}'s route.`,
        );
        return records[name].id;
      }),
  };
}
