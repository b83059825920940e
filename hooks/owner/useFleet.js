import { useMemo } from 'react';
import { byUrgency, fleetRow } from '../../domain/fleet/rows.js';
import { may } from '../../domain/records/access.js';
import { useAccountId } from '../../store/session';
import { perRecord } from '../../utils/perRecord.js';
import { useManagedFleets } from '../usePeople';
import { useToday } from '../useToday';
import { useVehicleRecords } from '../useVehicleRecords';
import { standingOf } from './usePapers';
import { useLeadDays, useRemindersOf } from './useReminders';

const rowOf = perRecord((record, reminders, today, leadDays) =>
  fleetRow(standingOf(record, today, leadDays), reminders, { today, leadDays }),
);

/** The rows of one owner's vehicles that the user keeps, most urgent first. */
export function useFleetRows(ownerId) {
  const records = useVehicleRecords();
  const remindersOf = useRemindersOf();
  const today = useToday();
  const leadDays = useLeadDays();
  return useMemo(
    () =>
      records
        .filter(({ vehicle, access }) => vehicle.ownerId === ownerId && may(access, 'keep'))
        .map((record) => rowOf(record, remindersOf(record), today, leadDays))
        .sort(byUrgency),
    [records, ownerId, remindersOf, today, leadDays],
  );
}

/** The fleet of `ownerId`, or the user's own. It `isKept` unless it is another's that they do not manage. */
export function useFleet(ownerId) {
  const accountId = useAccountId();
  const managed = useManagedFleets().find((fleet) => fleet.ownerId === ownerId);
  const rows = useFleetRows(ownerId ?? accountId);
  return { rows, managed, isKept: Boolean(managed) || (ownerId ?? accountId) === accountId };
}
