import { useShallow } from 'zustand/react/shallow';
import { may } from '../domain/records/access.js';
import { isInUse } from '../domain/records/resources/vehicles.js';
import { useConnection } from '../store/connection';
import { currentRecords, useRecordState } from '../store/vehicleRecords';

const isDeleted = ({ vehicle }) => Boolean(vehicle.deletedAt);
const isRestorable = (one) => isDeleted(one) && may(one.access, 'restore', 'vehicles');
const isMySold = (one) => one.vehicle.soldOn && !isDeleted(one) && may(one.access, 'dispose');
const refetch = async () => currentRecords().sync();

/** The VehicleRecord of each vehicle in use, own or shared, with unsent edits applied. */
export const useVehicleRecords = () =>
  useRecordState(useShallow(({ records }) => records.filter(({ vehicle }) => isInUse(vehicle))));

export const useDeletedVehicleRecords = () =>
  useRecordState(useShallow(({ records }) => records.filter(isRestorable)));

export const useSoldVehicleRecords = () =>
  useRecordState(useShallow(({ records }) => records.filter(isMySold)));

/** One VehicleRecord, also of a sold or deleted vehicle; undefined when the device has none. */
export const useVehicleRecord = (vehicleId) =>
  useRecordState(({ records }) => records.find(({ vehicle }) => vehicle.id === vehicleId));

export const useIsCommercial = (plate) =>
  useRecordState(({ records }) =>
    records.some(
      ({ vehicle }) => vehicle.plate === plate && vehicle.use === 'commercial' && isInUse(vehicle),
    ),
  );

/** `[{ vehicleId, until }]` for other people's vehicles. */
export const useSharedVehicles = () => useRecordState(({ shared }) => shared);

/** Whether this paper, or one of this vehicle's, has pages that cannot be shown without a network. */
export const useIsPaperAway = (id) =>
  useRecordState(({ papersAway, records }) => {
    if (papersAway.length === 0) return false;
    const papers = records.find(({ vehicle }) => vehicle.id === id)?.documents ?? [{ id }];
    return papers.some((paper) => papersAway.includes(paper.id));
  });

/** `{ bytes, isPutOff }` while the papers' files wait for the user's consent or for Wi-Fi. */
export const useHeldDownload = () => useRecordState(({ download }) => download);

/** False while any history is being read from storage, or has only partly arrived. */
export const useHasHistory = () => useRecordState(({ hasHistory }) => hasHistory);

/** `isLoading` and `error` are set only while there is nothing to show. */
export function useRecordsStatus() {
  const online = useConnection((connection) => connection.online);
  return useRecordState(
    useShallow(({ records, hasPapers, hasHistory, caughtUp, syncing, problem, storageFull }) => {
      const isUnknown = records.length === 0 && !caughtUp;
      return {
        isLoading: !hasPapers || (isUnknown && online && !problem),
        error: isUnknown ? problem : null,
        hasHistory,
        caughtUp,
        syncing,
        problem,
        storageFull,
        refetch,
      };
    }),
  );
}
