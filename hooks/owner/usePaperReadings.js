import { useQueries } from '@tanstack/react-query';
import { readPaper } from '../../domain/paperReading/readPaper.js';
import { MINUTE } from '../../domain/time.js';
import { requireConnection } from '../../store/connection';
import { isQueuedUrl } from '../../store/records/fileNames.js';
import { useAccountId } from '../../store/session';
import { currentRecords } from '../../store/vehicleRecords';
import { api } from '../../utils/api';
import { createLocks } from '../../utils/createLocks.js';
import { pickedFormPart } from '../../utils/files';
import { useToday } from '../useToday';

// A stack goes up one file at a time, which a slow line and the server's queue both prefer.
const withLock = createLocks();

async function readFile(file, { accountId, signal }) {
  if (signal.aborted) return null;
  requireConnection();
  const { store } = currentRecords();
  const sent = file.uri && (await store.uploadEarly(file, () => pickedFormPart(file)));
  const fileUrl = sent?.url ?? file.fileUrl;
  const request = { accountId, signal, timeout: 2 * MINUTE };
  const { data } = await api.post('/paper-readings', { fileUrl }, request);
  return { ...data, previews: sent?.previews ?? file.previews };
}

function queryOf({ file, text } = {}, accountId, today) {
  const source = text ?? file?.uri ?? file?.fileUrl;
  return {
    queryKey: ['paper-reading', accountId, source],
    queryFn: ({ signal }) =>
      text
        ? readPaper({ text }, { today })
        : withLock('file', () => readFile(file, { accountId, signal })),
    enabled: Boolean(source) && !isQueuedUrl(source),
    staleTime: Infinity,
    gcTime: 60 * MINUTE,
  };
}

/**
 * Reads each `{ text }` on the device, and each picked or stored `{ file }` on the server.
 * Gives `{ reading, isReading, error, retry }` for each; a reading with nothing in it has no `type`.
 */
export function usePaperReadings(papers) {
  const accountId = useAccountId();
  const today = useToday();
  const queries = useQueries({ queries: papers.map((paper) => queryOf(paper, accountId, today)) });
  return queries.map(({ data, isFetching, error, refetch }) => ({
    reading: data,
    isReading: isFetching,
    error,
    retry: () => void refetch(),
  }));
}

export const usePaperReading = (paper) => usePaperReadings([paper])[0];
