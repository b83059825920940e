import { ROLES } from '../domain/roles.js';
import { accountRoutes } from './routes/account.js';
import { bookingsRoutes } from './routes/bookings.js';
import { customersRoutes } from './routes/customers.js';
import { deskRoutes } from './routes/desk.js';
import { driversRoutes } from './routes/drivers.js';
import { emergenciesRoutes } from './routes/emergencies.js';
import { garagesRoutes } from './routes/garages.js';
import { historyRoutes } from './routes/history.js';
import { importsRoutes } from './routes/imports.js';
import { invitationsRoutes } from './routes/invitations.js';
import { papersRoutes } from './routes/papers.js';
import { parkingRoutes } from './routes/parking.js';
import { partsRoutes } from './routes/parts.js';
import { providersRoutes } from './routes/providers.js';
import { remindersRoutes } from './routes/reminders.js';
import { shellRoutes } from './routes/shell.js';
import { syncRoutes } from './routes/sync.js';
import { vehiclesRoutes } from './routes/vehicles.js';

// Routes are plain data that Node can import too: the tour is made from them.
const entries = [
  ...accountRoutes,
  ...vehiclesRoutes,
  ...papersRoutes,
  ...remindersRoutes,
  ...garagesRoutes,
  ...bookingsRoutes,
  ...customersRoutes,
  ...invitationsRoutes,
  ...parkingRoutes,
  ...partsRoutes,
  ...driversRoutes,
  ...historyRoutes,
  ...importsRoutes,
  ...emergenciesRoutes,
  ...providersRoutes,
  ...deskRoutes,
  ...syncRoutes,
  ...shellRoutes,
];

export const screens = entries.filter((entry) => entry.name);
// Those of every account are `bundled`, or Home would have to fetch the owner's chunk.
export const overlays = entries.filter((entry) => entry.overlay);

/** Where under screens/ the module of an entry with a `folder` is. */
export const fileOf = ({ name, folder, file = `${name}Screen` }) => `${folder}/${file}.js`;

export const screenNamed = (name) => screens.find((screen) => screen.name === name);

const LAST = 1000;
const orderOf = ({ tab }) => (tab.role === '*' ? LAST : tab.order);

export const tabsOf = (role) =>
  screens
    .filter(({ tab }) => tab?.role === '*' || tab?.role === role)
    .sort((a, b) => orderOf(a) - orderOf(b));

/** The root stack's screen that holds a role's tabs. */
export const tabsScreenOf = (role) => `${role}Tabs`;

export const roleOfTabsScreen = (name) => ROLES.find((role) => tabsScreenOf(role) === name);

/** What the screens offer to an owner's hub, `service` or `activity`. */
export const hubLinks = (hub) =>
  screens.filter((screen) => screen[hub]).map((screen) => ({ name: screen.name, ...screen[hub] }));
