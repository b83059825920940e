import { useEffect, useState } from 'react';
import { useSession } from '../store/session';
import { useRecordState } from '../store/vehicleRecords';

// Another tab can hold the storage, and the emergency numbers must not wait for it.
const LONGEST_WAIT_MS = 1000;

/**
 * True once the session and its papers have been read from the device, and from then on.
 * Drawing Home sooner would draw it twice, and hold up the reading meanwhile.
 */
export function useRecordsRead() {
  const status = useSession((session) => session.status);
  const hasPapers = useRecordState((records) => records.hasPapers);
  const [isOver, setIsOver] = useState(false);
  if (!isOver && (status === 'signedOut' || hasPapers)) setIsOver(true);

  useEffect(() => {
    if (isOver || status === 'loading') return undefined;
    const timer = setTimeout(setIsOver, LONGEST_WAIT_MS, true);
    return () => clearTimeout(timer);
  }, [isOver, status]);
  return isOver;
}
