import { useTranslation } from 'react-i18next';
import { useReportReview } from '../../hooks/providers/useReviews';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Stars } from '../ui/Stars';
import { Text } from '../ui/Text';
import { ReasonButton } from './ReasonButton';

export function Reply({ review: { reply, businessName } }) {
  const { t } = useTranslation();
  if (!reply) return null;
  return (
    <Card inset>
      <Column gap="xs">
        <Text variant="caption">{t('reviews.replyFrom', { business: businessName })}</Text>
        <Text>{reply}</Text>
      </Column>
    </Card>
  );
}

function ReportButton({ review }) {
  const { t } = useTranslation();
  const report = useReportReview(review.id);
  return (
    <ReasonButton
      variant="link"
      label={t('reviewReport.action')}
      help={t('reviewReport.help')}
      done={t('reviewReport.done')}
      onSend={report}
    />
  );
}

/** `children` take the place of the button that reports someone else's review. */
export function ReviewCard({ review, onReply, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const written = [format.date(review.createdAt), review.editedAt && t('reviews.edited')];
  return (
    <Card>
      <Row between>
        <Column grow gap="xs">
          <Text variant="strong">{review.authorName ?? t('reviews.formerCustomer')}</Text>
          <Text variant="caption">{written.filter(Boolean).join(' · ')}</Text>
        </Column>
        <Stars value={review.stars} />
      </Row>
      {review.comment ? <Text>{review.comment}</Text> : null}
      <Reply review={review} />
      {onReply ? (
        <Button
          variant="quiet"
          icon="chatbubble-outline"
          label={review.reply ? t('reviews.editReply') : t('reviews.reply')}
          onPress={onReply}
        />
      ) : null}
      {children ?? (review.authorId ? null : <ReportButton review={review} />)}
    </Card>
  );
}
