import { useSyncState } from '../../../hooks/useRecordEdits';
import { useIsPaperAway } from '../../../hooks/useVehicleRecords';
import { SyncStatePill } from './SyncStatePill';

/** Says that a record is not on the server yet, was refused, or is a paper not yet on the device. */
export function SyncBadge({ recordId, style }) {
  const { state } = useSyncState(recordId);
  const isAway = useIsPaperAway(recordId);
  if (state !== 'synced') return <SyncStatePill state={state} style={style} />;
  return isAway ? <SyncStatePill state="away" style={style} /> : null;
}
