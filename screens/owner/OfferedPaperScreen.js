import { useTranslation } from 'react-i18next';
import { DeleteEntryButton } from '../../components/driving/DeleteEntryButton';
import { ReportPill } from '../../components/driving/ReportRow';
import { AcceptPaperForm } from '../../components/owner/driving/AcceptPaperForm';
import { Byline } from '../../components/owner/managers/Byline';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { Card } from '../../components/ui/Card';
import { FileThumbnails } from '../../components/ui/FileThumbnails';
import { ListRow } from '../../components/ui/ListRow';
import { Plate } from '../../components/ui/Plate';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { renewedBy } from '../../domain/drivers/reports.js';
import { may } from '../../domain/records/access.js';
import { usePaperWords } from '../../hooks/owner/usePaperWords';
import { useEntry } from '../../hooks/useDriving';
import { useFormat } from '../../hooks/useFormat';

export default function OfferedPaperScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePaperWords();
  const { record, entry: offer } = useEntry('offered-papers', route.params.id);
  if (!offer) return <RecordNotHere title={t('driving.gone')} />;

  const { document, assignment } = renewedBy(record, offer);
  const licenceName = assignment && `${t('preset.driving_licence')}: ${assignment.name}`;
  const name = document ? words.shortName(document) : (licenceName ?? t('driving.otherPaper'));
  const isWaiting = offer.status === 'waiting';
  return (
    <Screen title={t('driving.renewedPaper')} right={<Plate plate={record.vehicle.plate} />}>
      <Card>
        <ListRow
          title={name}
          subtitle={format.dateTime(offer.createdAt)}
          right={<ReportPill report={{ id: offer.id, state: offer.status }} />}
        />
        <FileThumbnails files={[offer]} title={name} />
        {isWaiting && <Text variant="caption">{t('driving.noCoverYet')}</Text>}
        <Byline entry={offer} />
      </Card>
      {isWaiting && may(record.access, 'keep') ? (
        <AcceptPaperForm key={offer.id} record={record} offer={offer} />
      ) : (
        <DeleteEntryButton record={record} resource="offered-papers" entry={offer} />
      )}
    </Screen>
  );
}
