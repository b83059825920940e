import { useTranslation } from 'react-i18next';
import { toast } from '../../context/dialogs';
import { reviewFields } from '../../domain/providers/reviews.js';
import { useZodForm } from '../useZodForm';
import { useAddReview, useEditReview } from './useReviews';

/** Writes the review of `subject`, or changes `review`. */
export function useReviewForm({ subject, review, onSaved }) {
  const { t } = useTranslation();
  const add = useAddReview();
  const edit = useEditReview();
  return useZodForm({
    schema: reviewFields,
    defaults: { stars: review?.stars ?? 0, comment: review?.comment ?? '' },
    async onSubmit(values) {
      await (review ? edit({ id: review.id, ...values }) : add({ ...subject, ...values }));
      toast(t('reviews.thanks'));
      await onSaved();
    },
  });
}
