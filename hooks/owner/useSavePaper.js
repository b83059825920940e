import { may } from '../../domain/records/access.js';
import { editsOfForm } from '../../domain/records/readPapers.js';
import { isInUse } from '../../domain/records/resources/vehicles.js';
import { localUriOf } from '../../store/fileTransfers';
import { isQueuedUrl } from '../../store/records/fileNames.js';
import { useRecordState } from '../../store/vehicleRecords';
import { newId } from '../../utils/newId';
import { usePremiumOffer } from '../money/usePremiumOffer';
import { useRecordEdits } from '../useRecordEdits';
import { useToday } from '../useToday';
import { useVehicleRecords } from '../useVehicleRecords';

const takesPapers = ({ vehicle, access }) => isInUse(vehicle) && may(access, 'keep');

/** The records of the vehicles to which this user may add a paper. */
export const useRecordsForPapers = () => useVehicleRecords().filter(takesPapers);

/** When the front is removed the next page takes its place. One not yet sent is queued anew. */
async function asFront(file, documentId, records) {
  if (!file?.id || file.id === documentId) return file;
  const pages = records.flatMap(({ documentPages }) => documentPages);
  const page = pages.find(({ id }) => id === file.id) ?? file;
  if (!isQueuedUrl(page.fileUrl)) return page;
  return { uri: await localUriOf(page.fileUrl), type: page.fileType };
}

/**
 * `savePaper(values, options)`, as for `editsOfForm`, stores a paper with its pages and a new vehicle,
 * all or nothing. It resolves to the vehicle's id. A new paper's `premiumTzs` is offered as a cost.
 */
export function useSavePaper() {
  const { save } = useRecordEdits();
  const today = useToday();
  const offerPremium = usePremiumOffer();
  return async ({ files: [first, ...further], ...values }, options) => {
    // Not those of the last render: a stack saves one paper after another.
    const records = useRecordState.getState().records.filter(takesPapers);
    const front = await asFront(first, options.before?.id, records);
    const paper = { ...values, files: front ? [front, ...further] : [] };
    const { vehicleId, edits } = editsOfForm(records, paper, { ...options, today, newId });
    if (edits.length > 0) await save(edits);
    const added = edits.find(
      ({ resource, action }) => resource === 'documents' && action === 'create',
    );
    if (added && options.premiumTzs)
      offerPremium({ vehicleId, documentId: added.recordId, amountTzs: options.premiumTzs });
    return vehicleId;
  };
}
