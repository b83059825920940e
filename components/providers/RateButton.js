import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyReview } from '../../hooks/providers/useReviews';
import { Button } from '../ui/Button';

/** For a completed job: opens its Review Form, to write a review or change it. */
export function RateButton({ subjectType, subjectId, ...rest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { review } = useMyReview({ subjectType, subjectId });
  return (
    <Button
      variant={review ? 'quiet' : 'accent'}
      icon={review ? 'star' : 'star-outline'}
      label={review ? t('reviews.change') : t('reviews.rate')}
      onPress={() => navigation.navigate('ReviewForm', { subjectType, subjectId })}
      {...rest}
    />
  );
}
