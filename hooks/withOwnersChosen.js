import { confirm } from '../context/dialogs';
import { formatPlate } from '../domain/plate.js';
import { conflict } from '../domain/refusal.js';
import { useRecordState } from '../store/vehicleRecords';
import { i18n } from '../utils/i18n';

const NOT_THEIRS = 'notTheirs';
const lacksOwner = ({ resource, action, fields }) =>
  resource === 'vehicles' && action === 'create' && !fields.managedFor;

/** The id of the owner that the user names, or undefined for their own. */
async function askWhose(plate) {
  const { managed, people } = useRecordState.getState();
  for (const ownerId of managed) {
    const answer = await confirm({
      title: i18n.t('managers.whoseNamed', { plate: formatPlate(plate) }),
      confirmLabel: people[ownerId],
      third: {
        label: i18n.t(ownerId === managed.at(-1) ? 'managers.myOwn' : 'managers.another'),
        answer: NOT_THEIRS,
      },
    });
    if (!answer) throw conflict('owner_not_chosen');
    if (answer !== NOT_THEIRS) return ownerId;
  }
  return undefined;
}

/** A vehicle can come from a paper as well as its form. A manager is asked whose it is before it is saved. */
export async function withOwnersChosen(requests) {
  const chosen = [];
  for (const request of requests) {
    const managedFor = lacksOwner(request) && (await askWhose(request.fields.plate));
    chosen.push(managedFor ? { ...request, fields: { ...request.fields, managedFor } } : request);
  }
  return chosen;
}
