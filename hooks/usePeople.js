import { useTranslation } from 'react-i18next';
import { authorsOf, isKeptByMany } from '../domain/records/authors.js';
import { useAccountId } from '../store/session';
import { useRecordState } from '../store/vehicleRecords';
import { useVehicleRecord } from './useVehicleRecords';

/** `[{ ownerId, name }]`: the owners whose vehicles the user manages. It works offline. */
export function useManagedFleets() {
  const managed = useRecordState((state) => state.managed);
  const people = useRecordState((state) => state.people);
  return managed.map((ownerId) => ({ ownerId, name: people[ownerId] ?? '' }));
}

/** Gives the line that says who made an entry of this vehicle, or '' where only one person keeps it. */
export function useByline(vehicleId) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const people = useRecordState((state) => state.people);
  const vehicleRecord = useVehicleRecord(vehicleId);
  if (!vehicleRecord || !isKeptByMany(vehicleRecord, people)) return () => '';

  function line(act, author) {
    if (!author) return null;
    const context = author.userId === accountId ? 'me' : undefined;
    const name = author.name ?? people[author.userId] ?? t('managers.someoneGone');
    return t(`managers.${act}`, { context, name });
  }
  return (entry) => {
    const { maker, changer } = authorsOf(entry);
    return [line('addedBy', maker), line('changedBy', changer)].filter(Boolean).join(' · ');
  };
}

/** Whose a new vehicle is, where that is plain; null where a manager must be asked. */
export function useLikelyOwnerId() {
  const accountId = useAccountId();
  const managed = useRecordState((state) => state.managed);
  const ownsAny = useRecordState(({ records }) =>
    records.some(({ vehicle }) => vehicle.ownerId === accountId),
  );
  if (managed.length === 0) return accountId;
  return managed.length === 1 && !ownsAny ? managed[0] : null;
}

/** `[{ value, label }]`: the owners for whom the user may add vehicles, themselves last. */
export function useOwnerChoices() {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const fleets = useManagedFleets().map(({ ownerId, name }) => ({ value: ownerId, label: name }));
  return [...fleets, { value: accountId, label: t('managers.myOwn') }];
}
