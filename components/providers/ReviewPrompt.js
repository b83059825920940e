import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showError } from '../../context/dialogs';
import { useReviewForm } from '../../hooks/providers/useReviewForm';
import { useMyReview } from '../../hooks/providers/useReviews';
import { useAccountValue } from '../../hooks/useAccountValue';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { ReviewFields } from './ReviewFields';

const REMEMBERED = 100;

/** Opens Review Form over a completed job that has no review, until it is sent or closed once. */
export function ReviewPrompt({ subjectType, subjectId, subtitle }) {
  const { t } = useTranslation();
  const subject = { subjectType, subjectId };
  const { data, review } = useMyReview(subject);
  const [asked, setAsked, isLoaded] = useAccountValue('askedForReview', []);
  const isFocused = useIsFocused();
  const close = () => setAsked((ids) => [...ids.slice(1 - REMEMBERED), subjectId]).catch(showError);
  const form = useReviewForm({ subject, onSaved: close });
  return (
    <Sheet
      visible={isFocused && isLoaded && Boolean(data) && !review && !asked.includes(subjectId)}
      form={form}
      onClose={close}
      title={t('reviews.howWasIt')}
      subtitle={subtitle}
      footer={<SubmitButton form={form} label={t('reviews.send')} />}
    >
      <ReviewFields inset form={form} />
    </Sheet>
  );
}
