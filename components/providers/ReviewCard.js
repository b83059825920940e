import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Stars } from '../ui/Stars';
import { Text } from '../ui/Text';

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

export function ReviewCard({ review, onReply }) {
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
    </Card>
  );
}
