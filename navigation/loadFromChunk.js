// Expo loads whatever two chunks share before the first screen, so the chunks are few and large.
const chunks = {
  owner: () => import('./chunks/owner'),
  workshop: () => import('./chunks/workshop'),
  yard: () => import('./chunks/yard'),
  supplier: () => import('./chunks/supplier'),
  driver: () => import('./chunks/driver'),
  responder: () => import('./chunks/responder'),
  admin: () => import('./chunks/admin'),
};

/** A chunk lists its modules as functions, so that only the one asked for is run. */
export async function loadFromChunk(chunk, name) {
  const { default: modules } = await chunks[chunk]();
  return modules[name]();
}
