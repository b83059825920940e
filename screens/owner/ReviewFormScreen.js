import { useTranslation } from 'react-i18next';
import { Reply } from '../../components/providers/ReviewCard';
import { ReviewFields } from '../../components/providers/ReviewFields';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useReviewForm } from '../../hooks/providers/useReviewForm';
import { useMyReview } from '../../hooks/providers/useReviews';

function ReviewForm({ subject, review, onSaved }) {
  const { t } = useTranslation();
  const form = useReviewForm({ subject, review, onSaved });
  return (
    <Screen
      title={review ? t('reviews.change') : t('reviews.howWasIt')}
      subtitle={review?.businessName}
      footer={<SubmitButton form={form} label={review ? t('common.save') : t('reviews.send')} />}
    >
      {review?.hiddenAt ? <Notice tone="warning" message={t('reviewReport.hidden')} /> : null}
      <ReviewFields form={form} />
      {review ? <Reply review={review} /> : null}
    </Screen>
  );
}

export default function ReviewFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const subject = { subjectType: route.params.subjectType, subjectId: route.params.subjectId };
  const query = useMyReview(subject);
  return (
    <FreshRecord query={query} title={t('reviews.howWasIt')}>
      <ReviewForm subject={subject} review={query.review} onSaved={() => navigation.goBack()} />
    </FreshRecord>
  );
}
