import { loadAllTexts } from '../utils/i18n';
import { fileOf } from './registry';

const owner = () => import('./chunks/owner');
const garage = () => import('./chunks/garage');

// The chunk that holds each folder of screens/.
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
  const [{ default: requireScreen }] = await Promise.all([chunks[entry.folder](), loadAllTexts()]);
  return requireScreen(`./${fileOf(entry)}`);
}
