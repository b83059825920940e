import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterRecords, garageNameOf, timelineOf } from '../../domain/history/timeline.js';
import { may } from '../../domain/records/access.js';
import { useFormat } from '../useFormat';
import { useRecordsStatus, useVehicleRecords } from '../useVehicleRecords';

const NO_FILTER = { query: '', kind: null };

/** The history of one vehicle that the viewer keeps, or of all. `query` is for QueryList and QueryState. */
export function useHistory(vehicleId) {
  const everyRecord = useVehicleRecords();
  const { isLoading, hasHistory, error, problem, refetch } = useRecordsStatus();
  const history = useMemo(() => {
    const vehicleRecords = everyRecord.filter(
      ({ vehicle, access }) => may(access, 'keep') && (!vehicleId || vehicle.id === vehicleId),
    );
    const vehicles = new Map(vehicleRecords.map(({ vehicle }) => [vehicle.id, vehicle]));
    return { vehicleRecords, vehicles, records: timelineOf(vehicleRecords) };
  }, [everyRecord, vehicleId]);
  const isKnown = hasHistory && !isLoading && !error;
  const query = isKnown ? { data: history, error } : { error: problem };
  return { ...history, query: { ...query, refetch } };
}

/** `filter` is null while the search is closed. */
export function useHistorySearch({ records, vehicles }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [filter, setFilter] = useState(null);
  const wanted = useDeferredValue(filter ?? NO_FILTER);

  const found = useMemo(() => {
    const textOf = (record) =>
      [
        record.description,
        garageNameOf(record),
        format.date(record.date),
        vehicles.get(record.vehicleId).plate,
        ...record.kinds.map((kind) => t(`work.${kind}`)),
      ].join(' ');
    return filterRecords(records, wanted, textOf);
  }, [records, vehicles, wanted, format, t]);

  return { filter, setFilter, found, toggle: () => setFilter(filter ? null : NO_FILTER) };
}

/** One service record with its VehicleRecord and its receipts in order, or `{ query }` alone. */
export function useServiceRecord(id) {
  const { vehicleRecords, records, query } = useHistory();
  const record = records.find((one) => one.id === id);
  if (!record) return { query };
  const vehicleRecord = vehicleRecords.find(({ vehicle }) => vehicle.id === record.vehicleId);
  const receipts = vehicleRecord.receipts
    .filter(({ serviceRecordId }) => serviceRecordId === id)
    .sort((a, b) => a.position - b.position);
  return { query, record, vehicleRecord, receipts };
}
