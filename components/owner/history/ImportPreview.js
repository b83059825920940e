import { useTranslation } from 'react-i18next';
import { backwardSteps, readingsOf } from '../../../domain/records/odometer.js';
import { errorText } from '../../../utils/i18n';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { FieldFrame } from '../../ui/FieldFrame';
import { Notice } from '../../ui/Notice';
import { Pill } from '../../ui/Pill';
import { QueryList } from '../../ui/QueryList';
import { Row } from '../../ui/Row';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { RecordSummary } from './RecordSummary';

function Choice({ label, ...rest }) {
  return (
    <FieldFrame label={label}>
      <ChipGroup scroll label={label} {...rest} />
    </FieldFrame>
  );
}

/** Problems first, then each record as it was understood. */
export function ImportPreview({ preview, vehicleRecord, onReread }) {
  const { t } = useTranslation();
  const { records, problems, alreadyStored, ignoredColumns, assumedDateOrder, sheets } = preview;
  const words = (key, values) => t(`history.import.${key}`, values);
  const serviceRecords = [...vehicleRecord.serviceRecords, ...records];
  const doubtful = new Set(backwardSteps(readingsOf({ ...vehicleRecord, serviceRecords })).flat());

  const header = (
    <>
      <Row align="stretch">
        <Stat value={records.length} label={words('toAdd')} />
        <Stat value={problems.length} label={words('problems')} />
        <Stat value={alreadyStored} label={words('alreadyStored')} />
      </Row>
      {sheets.length > 1 && (
        <Choice
          label={words('sheet')}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={preview.sheet}
          onChange={(sheet) => onReread({ sheet })}
        />
      )}
      {assumedDateOrder && (
        <Choice
          label={words('dateOrder')}
          options={['dayFirst', 'monthFirst'].map((value) => ({ value, label: words(value) }))}
          value={assumedDateOrder}
          onChange={(order) => onReread({ monthFirst: order === 'monthFirst' })}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Text variant="caption">{words('ignored', { names: ignoredColumns.join(', ') })}</Text>
      )}
      {problems.length > 0 && <Text variant="caption">{words('skipped')}</Text>}
    </>
  );

  const problemCard = ({ line, column, value, reason }) => (
    <Notice
      tone="warning"
      title={[words('line', { line }), column, value].filter(Boolean).join(' · ')}
      message={errorText(reason)}
    />
  );
  const recordCard = (record) => (
    <Card>
      <RecordSummary
        record={record}
        detail={record.kinds.map((kind) => t(`work.${kind}`)).join(', ')}
      />
      {doubtful.has(record) && <Pill tone="warning" label={words('outOfOrder')} />}
    </Card>
  );

  return (
    <QueryList
      items={[...problems, ...records]}
      keyOf={({ line, field = '' }) => `${line}/${field}`}
      header={header}
      empty={{ icon: 'checkmark-circle-outline', title: words('nothingNew') }}
      renderItem={(item) => (item.reason ? problemCard(item) : recordCard(item))}
    />
  );
}
