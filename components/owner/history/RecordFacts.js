import { useTranslation } from 'react-i18next';
import { garageNameOf } from '../../../domain/history/timeline.js';
import { useFormat } from '../../../hooks/useFormat';
import { CorrectionNote } from '../../attestations/CorrectionNote';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { Byline } from '../managers/Byline';
import { SyncBadge } from '../sync/SyncBadge';
import { ConfirmedMark } from './ConfirmedMark';

export function RecordFacts({ record, vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { attestation } = record;
  const fact = (name, value) => ({
    label: t(`history.field.${name}`),
    value: value || t('history.record.unknown'),
  });
  return (
    <Card>
      <Text variant="heading" selectable>
        {record.description}
      </Text>
      <ConfirmedMark record={record} vehicle={vehicle} />
      {attestation?.correction && (
        <CorrectionNote {...attestation.correction} after={attestation} />
      )}
      <SyncBadge recordId={record.id} />
      <DetailRow {...fact('date', format.date(record.date))} />
      <DetailRow {...fact('odometerKm', format.km(record.odometerKm))} />
      <DetailRow {...fact('kinds', record.kinds.map((kind) => t(`work.${kind}`)).join(', '))} />
      <DetailRow {...fact('garageName', garageNameOf(record))} />
      <Divider dashed />
      <DetailRow
        total={record.costTzs !== null}
        {...fact('costTzs', format.money(record.costTzs))}
      />
      <Byline entry={record} />
    </Card>
  );
}
