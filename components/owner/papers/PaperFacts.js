import { useTranslation } from 'react-i18next';
import { isPersonal } from '../../../domain/records/paperPresets.js';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Byline } from '../managers/Byline';
import { SyncBadge } from '../sync/SyncBadge';

export function PaperFacts({ series, document }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePaperWords();
  const facts = [
    [t('papers.issueDate'), format.date(document.issueDate)],
    [t('papers.expiryDate'), format.date(document.expiryDate)],
    [t('papers.number'), document.number],
    [t('papers.issuer'), document.issuer],
  ];
  return (
    <Card>
      <Row wrap>
        <Pill {...words.pill(series, document)} />
        {isPersonal(document) && <Pill icon="lock-closed-outline" label={t('papers.personal')} />}
        <SyncBadge recordId={document.id} />
      </Row>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      {document.note ? (
        <Text selectable variant="paragraph">
          {document.note}
        </Text>
      ) : null}
      <Byline entry={document} />
    </Card>
  );
}
