import { conflict, forbidden } from './refusal.js';

/**
 * A table of who may move a status where: `{ from: { to: [party] } }`.
 * A viewer may be several parties at once, such as a garage's operator who is also its mechanic.
 */
export function statusTable(moves) {
  const targets = Object.values(moves).flatMap(Object.keys);
  const movesFor = (from, parties) =>
    Object.keys(moves[from] ?? {}).filter((to) =>
      moves[from][to].some((party) => parties.includes(party)),
    );
  return {
    statuses: [...new Set([...Object.keys(moves), ...targets])],
    movesFor,
    assertMove(from, to, parties) {
      if (!moves[from]?.[to]) throw conflict('move_not_allowed');
      if (!movesFor(from, parties).includes(to)) throw forbidden();
    },
  };
}
