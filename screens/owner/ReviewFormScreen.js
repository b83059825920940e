import { useTranslation } from 'react-i18next';
import { FreshRecord } from '../../components/providers/FreshRecord';
import { Reply } from '../../components/providers/ReviewCard';
import { Card } from '../../components/ui/Card';
import { FieldFrame } from '../../components/ui/FieldFrame';
import { Form, useField } from '../../components/ui/Form';
import { Screen } from '../../components/ui/Screen';
import { Stars } from '../../components/ui/Stars';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { TextField } from '../../components/ui/TextField';
import { toast } from '../../context/dialogs';
import { reviewFields } from '../../domain/providers/reviews.js';
import { useAddReview, useEditReview, useMyReview } from '../../hooks/providers/useReviews';
import { useZodForm } from '../../hooks/useZodForm';

function StarsField({ label }) {
  const { value, onChange, error } = useField('stars');
  return (
    <FieldFrame label={label} error={error}>
      <Stars value={value} onChange={onChange} label={label} />
    </FieldFrame>
  );
}

function ReviewForm({ subject, review, onSaved }) {
  const { t } = useTranslation();
  const add = useAddReview();
  const edit = useEditReview();
  const form = useZodForm({
    schema: reviewFields,
    defaults: { stars: review?.stars ?? 0, comment: review?.comment ?? '' },
    async onSubmit(values) {
      await (review ? edit({ id: review.id, ...values }) : add({ ...subject, ...values }));
      toast(t('reviews.thanks'));
      onSaved();
    },
  });
  return (
    <Screen
      title={review ? t('reviews.change') : t('reviews.howWasIt')}
      subtitle={review?.businessName}
      footer={<SubmitButton form={form} label={review ? t('common.save') : t('reviews.send')} />}
    >
      <Form form={form}>
        <Card>
          <StarsField label={t('reviews.yourRating')} />
        </Card>
        <TextField
          name="comment"
          label={t('reviews.comment')}
          hint={t('reviews.commentHint')}
          multiline
        />
      </Form>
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
