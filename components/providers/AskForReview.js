import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyReview } from '../../hooks/providers/useReviews';
import { Button } from '../ui/Button';
import { ReviewPrompt } from './ReviewPrompt';

/** For a completed job: opens Review Form once, and leaves a button to write a review or change it. */
export function AskForReview({ subjectType, subjectId, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = { subjectType, subjectId };
  const { review } = useMyReview(subject);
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
