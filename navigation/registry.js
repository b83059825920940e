import { accountRoutes } from './routes/account';
import { bookingsRoutes } from './routes/bookings';
import { driversRoutes } from './routes/drivers';
import { emergenciesRoutes } from './routes/emergencies';
import { garagesRoutes } from './routes/garages';
import { historyRoutes } from './routes/history';
import { invitationsRoutes } from './routes/invitations';
import { papersRoutes } from './routes/papers';
import { parkingRoutes } from './routes/parking';
import { partsRoutes } from './routes/parts';
import { providersRoutes } from './routes/providers';
import { remindersRoutes } from './routes/reminders';
import { shellRoutes } from './routes/shell';
import { syncRoutes } from './routes/sync';
import { vehiclesRoutes } from './routes/vehicles';
import { workshopRoutes } from './routes/workshop';

export const ROLES = [
  'owner',
  'garage',
  'mechanic',
  'driver',
  'yard',
  'supplier',
  'responder',
  'admin',
];

const entries = [
  ...accountRoutes,
  ...vehiclesRoutes,
  ...papersRoutes,
  ...remindersRoutes,
  ...garagesRoutes,
  ...bookingsRoutes,
  ...workshopRoutes,
  ...invitationsRoutes,
  ...parkingRoutes,
  ...partsRoutes,
  ...driversRoutes,
  ...historyRoutes,
  ...emergenciesRoutes,
  ...providersRoutes,
  ...syncRoutes,
  ...shellRoutes,
];

export const screens = entries.filter((entry) => entry.name);
// Those of every account are `require`d, or Home would have to fetch the owner's chunk.
export const overlays = entries.filter((entry) => entry.overlay);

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
