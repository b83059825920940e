// npm run screenshots [names]: remakes docs/images, or the named pictures, from the demo's data.
import { chromium } from '@playwright/test';
import { newPhoneContext } from '../e2e/support/newPhoneContext.js';
import { prepareTour } from '../e2e/tour/prepareTour.js';
import { STOPS } from '../e2e/tour/stops.js';
import { visitorOf } from '../e2e/tour/visit.js';
import { SINZA } from '../server/samples/providers.js';
import { startTestServer } from '../server/testing/server.js';
import { buildWeb } from './lib/buildWeb.js';
import { installChromium, launchOptions } from './lib/chromium.js';
import { inRoot } from './lib/project.js';
import { writeStrip } from './lib/writeStrip.js';

// The README's two pictures, then one for each page of the manual, under that page's name.
const STRIPS = {
  screens: ['Home', 'ShowPapers', 'VehicleDetail/History', 'Booking'],
  providers: ['GarageDashboard', 'DriverHires', 'YardDashboard', 'SupplierParts'],
  'vehicles-and-papers': ['VehicleDetail', 'DocumentForm', 'ShowPapers'],
  reminders: ['VehicleDetail/Reminders', 'Notices'],
  fleets: ['Fleet', 'Managers'],
  'service-history': ['VehicleDetail/History', 'ServiceRecord'],
  money: ['VehicleDetail/Money', 'MoneyForm', 'FleetMoney'],
  importing: ['FleetImport', 'MoneyImport'],
  selling: ['HistoryExport', 'BuyersPage'],
  bookings: ['GarageProfile', 'BookingForm', 'Booking'],
  drivers: ['VehicleSharing', 'FaultForm', 'DriverSearch'],
  offline: ['Home', 'SyncStatus'],
  account: ['SignIn', 'Account', 'Settings'],
  'running-a-garage': ['GarageDashboard', 'JobCardForm', 'GarageBooking'],
  bills: ['BillForm', 'GarageMoney'],
  customers: ['GarageCustomers', 'GarageCustomer'],
  parking: ['ParkingSearch', 'Reservation', 'YardDashboard'],
  parts: ['PartsShop', 'Order', 'SupplierOrders'],
  emergency: ['EmergencyRequest', 'ResponderConsole'],
  applying: ['ProviderOnboarding', 'GarageSettings'],
};
const SETTLE_MS = 1000;
const geolocation = { latitude: SINZA.lat, longitude: SINZA.lng };

async function photograph(screen, { browser, server, tour }) {
  const stop = STOPS.find((other) => other.screen === screen);
  const account = await tour.accountOf(stop.visitor);
  const context = await newPhoneContext(browser, server, account, { geolocation });
  await context.clock.setSystemTime(server.clock.now());
  // Leaves out the demo's strip, which is no part of the screens.
  await context.route('**/health', (route) => route.fulfill({ json: { status: 'ok' } }));
  const page = await context.newPage();
  const visit = visitorOf(page);
  await page.goto('/app/');
  await visit(tour.pathOf(stop));
  // Pictures fade in and sheets slide.
  await page.waitForTimeout(SETTLE_MS);
  const picture = await page.screenshot();
  await context.close();
  return picture;
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STRIPS);
const unknown = names.find((name) => !Object.hasOwn(STRIPS, name));
if (unknown)
  throw new Error(`No picture "${unknown}". There are: ${Object.keys(STRIPS).join(', ')}.`);

installChromium();
await buildWeb({ quick: true });
const server = await startTestServer({ demo: true, listen: true });
const browser = await chromium.launch(launchOptions());
try {
  const stage = { browser, server, tour: await prepareTour(server) };
  for (const name of names) {
    const pictures = await Promise.all(STRIPS[name].map((screen) => photograph(screen, stage)));
    const { size } = await writeStrip(pictures, inRoot('docs/images', `${name}.png`));
    console.log(`docs/images/${name}.png: ${Math.round(size / 1000)} KB`);
  }
} finally {
  await browser.close();
  await server.close();
}
