import { useState } from 'react';
import { MAX_FILE_BYTES } from '../../domain/files.js';
import { requireConnection } from '../../store/connection';
import { ApiError, failAsWrite } from '../../utils/ApiError.js';
import { pickSpreadsheet } from '../../utils/pickSpreadsheet';
import { useFileTransfers } from '../useFileTransfers';
import { useRecordsStatus } from '../useVehicleRecords';

/** A chosen file and the server's preview of it. `store` sends it again as it was previewed. */
export function useHistoryImport(vehicleId) {
  const { uploadFile } = useFileTransfers();
  const { refetch } = useRecordsStatus();
  const [state, setState] = useState({});
  const path = `/vehicles/${vehicleId}/import`;

  async function show(file, options) {
    setState({ file, options, busy: true });
    const answer =
      file.size > MAX_FILE_BYTES
        ? Promise.reject(new ApiError({ reason: 'file_too_large' }))
        : uploadFile(file, { path, params: { ...options, dryRun: true } });
    const outcome = await answer.then(
      (preview) => ({ preview }),
      (error) => ({ error }),
    );
    setState({ file, options, ...outcome });
  }

  async function choose() {
    const file = await pickSpreadsheet();
    if (file) await show(file, {});
  }

  async function store() {
    requireConnection();
    const sending = uploadFile(state.file, { path, params: state.options });
    const { records, alreadyStored } = await sending.catch(failAsWrite).finally(() => {
      refetch();
    });
    // What has been stored since the preview came from a try whose reply was lost.
    return records.length + Math.max(alreadyStored - state.preview.alreadyStored, 0);
  }

  const reread = (changes) => show(state.file, { ...state.options, ...changes });
  return { ...state, choose, reread, store };
}
