import { fileOf } from './registry';

const owner = () => import('./chunks/owner');
const garage = () => import('./chunks/garage');

// The chunk that holds each folder of screens/. Expo loads whatever two chunks share before the
// first screen, so they are few and large.
const chunks = {
  owner,
  account: owner,
  garage,
  mechanic: garage,
  yard: () => import('./chunks/yard'),
  supplier: () => import('./chunks/supplier'),
  driver: () => import('./chunks/driver'),
  responder: () => import('./chunks/responder'),
  admin: () => import('./chunks/admin'),
};

/** The module of a route entry. Of its chunk, only that module is run. */
export async function loadEntry(entry) {
  if (entry.bundled) return entry.bundled();
  const { default: requireScreen } = await chunks[entry.folder]();
  return requireScreen(`./${fileOf(entry)}`);
}
