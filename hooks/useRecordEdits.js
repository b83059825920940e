import { useShallow } from 'zustand/react/shallow';
import { parentIdOf } from '../domain/records/resources.js';
import { useConnection } from '../store/connection';
import { currentRecords, useRecordState } from '../store/vehicleRecords';
import { withOwnersChosen } from './withOwnersChosen';

const thenSync =
  (action) =>
  async (...details) => {
    const { store, sync } = currentRecords();
    const result = await store[action](...details);
    sync();
    return result;
  };

const actions = {
  save: async (requests) => thenSync('save')(await withOwnersChosen(requests)),
  retry: thenSync('retry'),
  discard: thenSync('discard'),
  moveToVehicle: thenSync('moveToVehicle'),
  sendOffers: thenSync('sendOffers'),
  discardOffers: thenSync('discardOffers'),
  answerDownload: thenSync('answerDownload'),
};

export const useRecordEdits = () => actions;

/** Every edit that the server has not applied, oldest first, each with its `state`. */
export const useUnsentEdits = () => useRecordState(({ edits }) => edits);

const WORST_FIRST = ['refused', 'lost', 'waiting', 'pending'];

/** How a record, with its pages or receipts, stands: `synced`, `pending`, `waiting`, `lost` or `refused`. */
export function useSyncState(recordId) {
  return useRecordState(
    useShallow(({ edits }) => {
      const own = edits.filter(({ resource, recordId: id, fields }) =>
        [id, parentIdOf(resource, fields)].includes(recordId ?? ''),
      );
      const worst = WORST_FIRST.map((state) => own.find((edit) => edit.state === state)).find(
        Boolean,
      );
      const { reason, fields } = worst?.state === 'refused' ? worst.refusal : {};
      return { state: worst?.state ?? 'synced', reason, fields };
    }),
  );
}

/** A Map from the id of each vehicle with unsent edits to the worst of their states. */
export function useSyncStatesByVehicle() {
  const rank = ({ state }) => WORST_FIRST.indexOf(state);
  const worstLast = [...useUnsentEdits()].sort((a, b) => rank(b) - rank(a));
  return new Map(worstLast.map(({ vehicleId, state }) => [vehicleId, state]));
}

/** Counts of the queue. It `isStalled` while there is no network, or after a failed attempt. */
export function useSyncSummary() {
  const online = useConnection((connection) => connection.online);
  return useRecordState(
    useShallow(({ edits, problem, recovering, storageFull }) => ({
      unsent: edits.length,
      refused: edits.filter(({ state }) => state === 'refused').length,
      lost: edits.filter(({ state }) => state === 'lost').length,
      recovering,
      isStalled: !online || Boolean(problem),
      online,
      storageFull,
    })),
  );
}
