import { stringify } from 'csv-stringify/sync';
import { garageNameOf } from '../../../../domain/history/timeline.js';
import { byDate, distanceTravelled, isReplacement } from '../../../../domain/records/odometer.js';
import { textsIn } from '../../../texts.js';
import { guardFormula } from '../formulaGuard.js';

/** A worker's job. The byte-order mark is what makes Excel read the file as UTF-8. */
export function renderCsv({ vehicleRecord: { serviceRecords, odometerReadings }, language }) {
  const t = textsIn(language);
  const field = (name) => t(`history.field.${name}`);
  const hasListedGarage = serviceRecords.some(({ garageId }) => garageId);
  const wasReplaced = odometerReadings.some(isReplacement);
  const travelledAt = distanceTravelled(odometerReadings);
  const columns = [
    ['date', field('date')],
    ['odometerKm', `${field('odometerKm')} (km)`],
    ...(wasReplaced ? [['travelledKm', `${t('historyFile.travelled')} (km)`]] : []),
    ['description', field('description')],
    ['costTzs', `${field('costTzs')} (TSh)`],
    ['kinds', field('kinds')],
    ['garageName', field('garageName')],
    ...(hasListedGarage ? [['garageId', t('historyFile.garageId')]] : []),
  ].map(([key, header]) => ({ key, header }));
  const rows = serviceRecords.sort(byDate).map((record) => ({
    ...record,
    travelledKm: record.odometerKm === null ? null : travelledAt(record),
    kinds: record.kinds.map((kind) => t(`work.${kind}`)).join(', '),
    garageName: garageNameOf(record),
  }));
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    cast: { string: guardFormula },
  });
}
