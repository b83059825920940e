import { conflict, forbidden } from './refusal.js';

/**
 * A table of who may move a status where: `{ from: { to: [party] } }`.
 * A viewer may be several parties at once, such as a garage's operator who is also its mechanic.
 * A status is open while it has a move.
 */
export function statusTable(moves) {
  const targets = Object.values(moves).flatMap(Object.keys);
  const moverOf = (from, to, parties) => moves[from][to].find((party) => parties.includes(party));
  return {
    statuses: [...new Set([...Object.keys(moves), ...targets])],
    openStatuses: Object.keys(moves),
    isOpen: (status) => Boolean(moves[status]),
    movesFor: (from, parties) =>
      Object.keys(moves[from] ?? {}).filter((to) => moverOf(from, to, parties)),
    /** Gives the party that makes the move. */
    assertMove(from, to, parties) {
      if (!moves[from]?.[to]) throw conflict('move_not_allowed');
      const party = moverOf(from, to, parties);
      if (!party) throw forbidden();
      return party;
    },
  };
}
