import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../context/dialogs';
import { may } from '../../domain/records/access.js';
import {
  doubtAbout,
  readingsOf,
  readingToOverwrite,
  resourceOfReading,
} from '../../domain/records/odometer.js';
import { useFormat } from '../useFormat';
import { useRecordEdits } from '../useRecordEdits';
import { useVehicleRecord } from '../useVehicleRecords';
import { useLateChange } from './useLateChange';

const resource = 'odometer-readings';

/** A vehicle's readings, oldest first, and the ways to question and change them. */
export function useOdometer(vehicleId) {
  const { t } = useTranslation();
  const format = useFormat();
  const { save } = useRecordEdits();
  const { acceptChange } = useLateChange();
  const vehicleRecord = useVehicleRecord(vehicleId);
  const readings = useMemo(() => (vehicleRecord ? readingsOf(vehicleRecord) : []), [vehicleRecord]);
  const access = vehicleRecord?.access;

  const mayCorrect = (reading) => may(access, 'update', resourceOfReading(reading), reading);

  async function acceptDoubt(reading) {
    const found = reading.odometerKm != null && doubtAbout(readings, reading);
    if (!found) return true;
    const { doubt, km, date } = found;
    const doubted = (doubt !== 'higher' ? reading.oldOdometerKm : null) ?? reading.odometerKm;
    const mayBeReplaced = may(access, 'keep') && doubt === 'lower' && reading.oldOdometerKm == null;
    return confirm({
      title: t('history.odometer.isRight', { km: format.km(doubted) }),
      message: [
        t(`history.odometer.doubt.${doubt}`, { km: format.km(km), date: format.date(date) }),
        ...(mayBeReplaced ? [t('history.odometer.ifReplaced')] : []),
      ].join(' '),
      confirmLabel: t('history.odometer.keep'),
      cancelLabel: t('history.odometer.change'),
    });
  }

  /** Whether to save `{ id, date, odometerKm }`: asks when it disagrees with the others, or is a late change. */
  async function acceptReading(reading) {
    const stored = readings.find(({ id }) => id === reading.id);
    return (await acceptDoubt(reading)) && acceptChange(stored, reading);
  }

  /** Corrects `corrected`, or records a new reading. False if the user thinks again. */
  async function saveReading(fields, corrected) {
    const author = { date: fields.date, userId: access.userId };
    // The day's last reading of an old odometer stays beside the first of the new.
    const before =
      corrected ?? (fields.oldOdometerKm === null && readingToOverwrite(readings, author));
    if (!(await acceptReading({ id: before?.id, ...fields }))) return false;
    const edit = before
      ? {
          resource: resourceOfReading(before),
          action: 'update',
          recordId: before.id,
          fields,
          before,
        }
      : { resource, action: 'create', fields: { vehicleId, ...fields } };
    await save([edit]);
    return true;
  }

  const removeReading = ({ id }) => save([{ resource, action: 'delete', recordId: id }]);

  return {
    vehicleRecord,
    readings,
    mayCorrect,
    acceptReading,
    saveReading,
    removeReading,
  };
}
