import { useSyncState } from '../../../hooks/useRecordEdits';
import { SyncStatePill } from './SyncStatePill';

/** Says that a record is not on the server yet, or was refused. Shows nothing once it is sent. */
export function SyncBadge({ recordId, style }) {
  const { state } = useSyncState(recordId);
  return state === 'synced' ? null : <SyncStatePill state={state} style={style} />;
}
