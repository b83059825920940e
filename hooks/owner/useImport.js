import { useState } from 'react';
import { MAX_FILE_BYTES } from '../../domain/files.js';
import { requireConnection } from '../../store/connection';
import { refreshPaths } from '../../store/queryClient';
import { ApiError, failAsWrite } from '../../utils/ApiError.js';
import { pickSpreadsheet } from '../../utils/pickSpreadsheet';
import { useFileTransfers } from '../useFileTransfers';
import { useServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';
import { useRecordsStatus } from '../useVehicleRecords';

const UNDO_TIMEOUT_MS = 60_000;

/** What names a row to leave out. One line of a sheet of money can make several. */
export const placeOf = ({ place, line }) => place ?? line;

/**
 * A chosen file and the server's preview of it, whose `rows` are the answer's `list`.
 * `store` sends the file again as it was previewed, without the lines that were left out.
 */
export function useImport({ path, list, managedFor, vehicleId }) {
  const { uploadFile } = useFileTransfers();
  const { refetch } = useRecordsStatus();
  const [state, setState] = useState({});
  const [leftOut, setLeftOut] = useState([]);
  const rows = state.preview?.[list] ?? [];

  function send(file, { columns = {}, ...choices }, more) {
    const pairs = Object.entries(columns).map((pair) => pair.join(':'));
    const params = { ...choices, managedFor, vehicleId, columns: pairs.join(), ...more };
    return uploadFile(file, { path, params });
  }

  async function choose() {
    const file = await pickSpreadsheet();
    if (!file) return;
    setState({ file, busy: true });
    setLeftOut([]);
    const answer =
      file.size > MAX_FILE_BYTES
        ? Promise.reject(new ApiError({ reason: 'file_too_large' }))
        : send(file, {}, { dryRun: true });
    const outcome = await answer.then(
      (preview) => ({ preview }),
      (error) => ({ error }),
    );
    setState({ file, choices: {}, ...outcome });
  }

  /** When it fails, the last preview stays, with the choices that made it. */
  async function reread(changes) {
    if (state.busy) return;
    const choices = changes.sheet ? changes : { ...state.choices, ...changes };
    setState({ ...state, busy: true });
    const outcome = await send(state.file, choices, { dryRun: true }).then(
      (preview) => ({ preview, choices, error: null }),
      (error) => ({ error }),
    );
    // Other columns give a line's amounts other places.
    const hasMoved = changes.sheet || (changes.columns && rows[0]?.place);
    if (outcome.preview && hasMoved) setLeftOut([]);
    setState({ ...state, ...outcome });
  }

  /** The field leaves any column that the user gave it before. */
  function setColumn(index, field) {
    const others = Object.entries(state.choices?.columns ?? {}).filter(
      ([, given]) => !given || given !== field || state.preview?.repeatable.includes(field),
    );
    return reread({ columns: { ...Object.fromEntries(others), [index]: field } });
  }

  const toggle = (place) =>
    setLeftOut((places) =>
      places.includes(place) ? places.filter((other) => other !== place) : [...places, place],
    );

  async function store() {
    requireConnection();
    const sending = send(state.file, state.choices, { skip: leftOut.join() });
    const answer = await sending.catch(failAsWrite).finally(() => {
      refreshPaths(['/imports']);
    });
    // The screen behind must not say that there are no vehicles yet.
    await refetch();
    // What has been stored since the preview came from a try whose reply was lost.
    const earlier = Math.max(answer.alreadyStored - state.preview?.alreadyStored, 0);
    return { importId: answer.importId, count: answer[list].length + earlier };
  }

  const count = rows.filter((row) => !leftOut.includes(placeOf(row))).length;
  return { ...state, rows, count, leftOut, choose, reread, setColumn, toggle, store };
}

export const usePastImports = (target, managedFor) =>
  useServerQuery('/imports', { params: { target, managedFor } }).data?.items ?? [];

/** Resolves to `{ undone, kept }`. */
export function useUndoImport() {
  const { refetch } = useRecordsStatus();
  const toRequest = (id) => ({ path: `/imports/${id}/undo`, timeout: UNDO_TIMEOUT_MS });
  const onSettled = () => void refetch();
  return useServerMutation(toRequest, { invalidates: ['/imports'], onSettled }).mutateAsync;
}
