import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { replyFields } from '../../domain/providers/reviews.js';
import { useEditReview, useReviewsOf } from '../../hooks/providers/useReviews';
import { useZodForm } from '../../hooks/useZodForm';
import { Form } from '../ui/Form';
import { QueryList } from '../ui/QueryList';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';
import { ReviewCard } from './ReviewCard';

/** All of a provider's reviews, for a `scroll={false}` screen. `canReply` is for its holder. */
export function ReviewList({ providerId, canReply, header }) {
  const { t } = useTranslation();
  const query = useReviewsOf(providerId);
  const edit = useEditReview();
  const [answering, setAnswering] = useState(null);
  const form = useZodForm({
    schema: replyFields,
    defaults: { reply: '' },
    async onSubmit({ reply }) {
      await edit({ id: answering.id, reply });
      setAnswering(null);
    },
  });

  function answer(review) {
    form.reset({ reply: review.reply ?? '' });
    setAnswering(review);
  }

  return (
    <>
      <QueryList
        query={query}
        header={header}
        renderItem={(review) => (
          <ReviewCard review={review} onReply={canReply ? () => answer(review) : undefined} />
        )}
        empty={{
          icon: 'star-outline',
          title: t('reviews.noneYet'),
          message: t('reviews.noneHelp'),
        }}
      />
      <Sheet
        visible={Boolean(answering)}
        onClose={() => setAnswering(null)}
        form={form}
        title={t('reviews.reply')}
        footer={<SubmitButton form={form} label={t('reviews.publishReply')} />}
      >
        <Form form={form}>
          <TextField
            name="reply"
            label={t('reviews.yourReply')}
            hint={t('reviews.replyHint')}
            multiline
          />
        </Form>
      </Sheet>
    </>
  );
}
