import { useTranslation } from 'react-i18next';
import { daysBetween } from '../../../domain/dates.js';
import { may } from '../../../domain/records/access.js';
import { needsRenewal } from '../../../domain/records/papers.js';
import { STATE_TONES, usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { PaperRow } from './PaperRow';
import { RenewButton } from './RenewButton';
import { UndatedNotice } from './UndatedNotice';

const shareUsed = ({ issueDate, expiryDate }, today) =>
  Math.min(
    1,
    Math.max(0, daysBetween(issueDate, today) / (daysBetween(issueDate, expiryDate) + 1)),
  );

export function UrgentPaperCard({ standing, series }) {
  const { t } = useTranslation();
  const words = usePaperWords();
  const today = useToday();
  const { shown, earlier, openGap, next, state, undated } = series;
  return (
    <Card>
      <PaperRow standing={standing} series={series} />
      {shown.issueDate && shown.expiryDate ? (
        <ProgressBar
          value={shareUsed(shown, today)}
          tone={STATE_TONES[state]}
          label={t('papers.used')}
        />
      ) : null}
      {openGap && <Notice tone="warning" title={t('papers.gap')} message={words.gap(openGap)} />}
      {undated.length > 0 && <UndatedNotice paper={undated.at(-1)} standing={standing} />}
      {may(standing.access, 'keep') && needsRenewal(series) && !next && (
        <>
          <Divider dashed />
          <Row between wrap>
            <Text variant="caption">
              {earlier.length > 0 ? t('papers.earlier', { count: earlier.length }) : ''}
            </Text>
            <RenewButton series={series} />
          </Row>
        </>
      )}
    </Card>
  );
}
