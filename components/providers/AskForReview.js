import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyReview } from '../../hooks/providers/useReviews';
import { useAccountId } from '../../store/session';
import { Button } from '../ui/Button';
import { ReviewPrompt } from './ReviewPrompt';

/** For a completed job: opens Review Form once, and leaves a button to write a review or change it. */
export function AskForReview({ subjectType, subjectId, ownerId, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = { subjectType, subjectId };
  const { review } = useMyReview(subject);
  const accountId = useAccountId();
  // A manager sees the owner's job, but a review is the owner's alone.
  if (ownerId && ownerId !== accountId) return null;
  return (
    <>
      <Button
        variant={review ? 'quiet' : 'accent'}
        icon={review ? 'star' : 'star-outline'}
        label={review ? t('reviews.change') : t('reviews.rate')}
        onPress={() => navigation.navigate('ReviewForm', subject)}
      />
      <ReviewPrompt {...subject} subtitle={subtitle} />
    </>
  );
}
