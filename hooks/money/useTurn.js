import { useMemo } from 'react';
import { turnsOf } from '../../domain/drivers/assignments.js';
import { useEntry } from '../useDriving';
import { useRecordsStatus } from '../useVehicleRecords';

/** An assignment as a `turn`, with its VehicleRecord. `query` has data once the whole history is here. */
export function useTurn(id) {
  const { record } = useEntry('assignments', id);
  const { isLoading, hasHistory, problem, refetch } = useRecordsStatus();
  const turn = useMemo(() => record && turnsOf(record).find((one) => one.id === id), [record, id]);
  const query = hasHistory && !isLoading ? { data: record } : { error: problem };
  return { record, turn, query: { ...query, refetch } };
}
